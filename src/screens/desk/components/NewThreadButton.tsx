import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Button} from '../../../components/Button';

export function NewThreadButton({label}: {label: string}): ReactNode {
  const {navigate} = useNavigation();
  return (
    <Button
      icon="edit"
      label={label}
      onPress={() => navigate('NewDeskThread')}
    />
  );
}

import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Button} from '../../../components/Button';

interface NewThreadButtonProps {
  label: string;
  /** Opens the form as a request with this subject. */
  requestSubject?: string;
}

export function NewThreadButton({
  label,
  requestSubject,
}: NewThreadButtonProps): ReactNode {
  const {navigate} = useNavigation();
  return (
    <Button
      icon="edit"
      label={label}
      onPress={() => navigate('NewDeskThread', {requestSubject})}
    />
  );
}

import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';

export function AttendeeListButton({
  gatheringId,
}: {
  gatheringId: string;
}): ReactNode {
  const {t} = useTranslation('checkIn');
  const {navigate} = useNavigation();
  return (
    <Button
      variant="outlined"
      label={t('attendees.title')}
      onPress={() => navigate('AttendeeList', {gatheringId})}
    />
  );
}

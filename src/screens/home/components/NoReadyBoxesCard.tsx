import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAgeingSchedule} from '../../../hooks/humidor/useAgeingSchedule';
import {formatDate} from '../../../i18n/formatting';
import {useOpenTab} from '../../../navigation/useOpenTab';
import {NoRecordsCard} from './NoRecordsCard';

export function NoReadyBoxesCard(): ReactNode {
  const {t} = useTranslation('humidor', {keyPrefix: 'readyCard'});
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const [nextBox] = useAgeingSchedule();
  const content = nextBox
    ? {
        title: t('noneReady'),
        message: t('nextReady', {
          cigarName: nextBox.cigarName,
          date: formatDate(nextBox.readyOn, 'longDate'),
        }),
        onPress: () => navigation.navigate('AgeingCalendar'),
      }
    : {
        title: t('noBoxes'),
        message: t('noBoxesMessage'),
        onPress: () => openTab('Humidor'),
      };
  return (
    <NoRecordsCard
      tabName="Humidor"
      overline={t('humidor')}
      unavailableMessage={t('unavailable')}
      {...content}
    />
  );
}

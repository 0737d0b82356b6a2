import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';

export function EntryButtons(): ReactNode {
  const {t} = useTranslation('diary');
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <Button
        isCompact
        icon="flash"
        label={t('quickEntry')}
        onPress={() => navigation.navigate('QuickEntry')}
      />
      <Button
        isCompact
        variant="outlined"
        icon="edit"
        label={t('fullTasting')}
        onPress={() => navigation.navigate('TastingForm')}
      />
    </ButtonRow>
  );
}

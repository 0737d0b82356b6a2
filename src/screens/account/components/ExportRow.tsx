import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {ListRow} from '../../../components/ListRow';
import {useTheme} from '../../../hooks/app/useTheme';
import {useExport} from '../../../hooks/session/useExport';

export function ExportRow(): ReactNode {
  const {t} = useTranslation('account', {keyPrefix: 'export'});
  const {colors} = useTheme();
  const {run, isRunning} = useExport();
  return (
    <ListRow
      icon="export"
      label={t('label')}
      description={t(isRunning ? 'preparing' : 'description')}
      accessory={isRunning && <ActivityIndicator color={colors.primary} />}
      onPress={run}
    />
  );
}

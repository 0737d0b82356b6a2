import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {Icon} from '../../components/Icon';
import {RowGroup} from '../../components/ListRow';
import {useAction} from '../../hooks/app/useAction';
import {useMemberSession} from '../../hooks/session/useSession';
import {describeError} from '../../i18n/errorMessages';
import {DELETION_CONFIRMATION} from '../../models/callables/account';
import {deleteAccount} from '../../services/accountDeletionService';
import {PanelHeading} from '../auth/components/PanelHeading';
import {accountDeletionFormSchema} from './accountDeletionForm';
import {ExportRow} from './components/ExportRow';

const DELETED_ITEMS = [
  {key: 'diary', icon: 'diary'},
  {key: 'humidor', icon: 'box'},
  {key: 'marks', icon: 'bookmark'},
  {key: 'gatherings', icon: 'calendar'},
  {key: 'account', icon: 'profile'},
] as const;

export function AccountDeletionScreen(): ReactNode {
  const {t} = useTranslation('account', {keyPrefix: 'deletion'});
  const session = useMemberSession();
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(accountDeletionFormSchema),
    defaultValues: {confirmation: ''},
  });
  const deleteAction = useAction(
    async () => {
      await deleteAccount(session);
      await session.signOut('accountDeleted');
    },
    error =>
      setError(
        'confirmation',
        {message: describeError(error)},
        {shouldFocus: true},
      ),
  );

  return (
    <FormScreen
      title={t('title')}
      footer={
        <Button
          icon="trash"
          label={t('submit')}
          onPress={handleSubmit(() => deleteAction.run())}
          isBusy={deleteAction.isRunning}
        />
      }>
      <PanelHeading title={t('heading')} message={t('message')} />
      <Card className="gap-3">
        {DELETED_ITEMS.map(({key, icon}) => (
          <View key={key} className="flex-row items-center gap-3">
            <Icon name={icon} isFilled />
            <AppText className="flex-1">{t(`items.${key}`)}</AppText>
          </View>
        ))}
      </Card>
      <RowGroup>
        <ExportRow />
      </RowGroup>
      <TextField
        control={control}
        name="confirmation"
        label={t('confirmationLabel', {word: DELETION_CONFIRMATION})}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormScreen>
  );
}

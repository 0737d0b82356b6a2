import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactNode} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {showErrorToast} from '../../hooks/app/toasts';
import {useDiscardGuard} from '../../hooks/app/useDiscardGuard';
import {useInventoryItem} from '../../hooks/humidor/useInventory';
import {useRecordAction} from '../../hooks/records/useRecordAction';
import {describeError} from '../../i18n/errorMessages';
import {hasErrorCode} from '../../models/appError';
import type {ScreenProps} from '../../navigation/routes';
import {generateId} from '../../services/ids';
import {CountField} from './components/CountField';
import {MissingBoxScreen} from './components/MissingBoxScreen';
import {StockCard} from './components/StockCard';
import {TastingLinkField} from './components/TastingLinkField';
import {STOCK_OPERATIONS, type StockFormValues} from './stockForm';

export function StockFormScreen({route}: ScreenProps<'StockForm'>): ReactNode {
  const {boxId, operation} = route.params;
  const {saveChange, range, schema} = STOCK_OPERATIONS[operation];
  const {t} = useTranslation('humidor');
  const item = useInventoryItem(boxId);
  const [entryId] = useState(() => generateId());
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      count: operation === 'recount' ? String(item?.stock ?? 0) : '1',
      tastingId: null,
      note: '',
    },
  });
  const closeForm = useDiscardGuard(
    form.formState.dirtyFields.note === true && item !== undefined,
  );

  function showSaveError(error: unknown): void {
    if (
      hasErrorCode(error, 'insufficientStock') ||
      hasErrorCode(error, 'recountTooLarge')
    ) {
      const message = describeError(error);
      form.setError('count', {message}, {shouldFocus: true});
    } else {
      showErrorToast(error);
    }
  }

  const saveAction = useRecordAction<StockFormValues>({
    saveValues: (records, values) =>
      saveChange(records, {...values, id: entryId, boxId, at: Date.now()}),
    successMessage: t(`stockForm.${operation}.saved`),
    onSaved: closeForm,
    onError: showSaveError,
  });

  if (!item) {
    return <MissingBoxScreen />;
  }
  return (
    <FormScreen
      title={t(`stockForm.${operation}.title`)}
      footer={
        <Button
          label={t(`stockForm.${operation}.submit`)}
          onPress={form.handleSubmit(values => saveAction.run(values))}
          isBusy={saveAction.isRunning}
        />
      }>
      <AppText variant="title" numberOfLines={2}>
        {item.box.cigarName}
      </AppText>
      <StockCard item={item} />
      <CountField
        control={form.control}
        name="count"
        label={t(`stockForm.${operation}.count`)}
        range={range}
      />
      {operation === 'remove' && (
        <Controller
          control={form.control}
          name="tastingId"
          render={({field}) => (
            <TastingLinkField
              cigarName={item.box.cigarName}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <TextField
        control={form.control}
        name="note"
        label={t('stockForm.note')}
        placeholder={t('stockForm.notePlaceholder')}
        enterKeyHint="done"
      />
    </FormScreen>
  );
}

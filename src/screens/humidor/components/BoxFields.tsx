import type {ReactNode} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {
  CigarField,
  type CigarSelection,
} from '../../../components/form/CigarField';
import {FieldRow} from '../../../components/form/FieldRow';
import {TextField} from '../../../components/form/TextField';
import {QUANTITY_RANGE} from '../../../constants/limits';
import {useRegisterCigars} from '../../../hooks/register/useRegisterCigars';
import type {BoxFormInput} from '../boxForm';
import {BoxCodeField} from './BoxCodeField';
import {CalendarDateField} from './CalendarDateField';
import {CountField} from './CountField';
import {ReadyDateFields} from './ReadyDateFields';
import {SuggestedTextField} from './SuggestedTextField';

/** The form comes from the enclosing FormProvider. */
export function BoxFields({isNewBox}: {isNewBox: boolean}): ReactNode {
  const {t} = useTranslation('humidor', {keyPrefix: 'form'});
  const {control, getValues, setValue} = useFormContext<BoxFormInput>();
  const {field: purchaseField} = useController({control, name: 'purchasedOn'});
  const registerCigars = useRegisterCigars().documents;

  function prefillLine({registerCigarId}: CigarSelection): void {
    const cigar = registerCigars.find(({id}) => id === registerCigarId);
    const line = getValues('line');
    const isCustomLine =
      line !== '' && !registerCigars.some(({brand}) => brand === line);
    if (cigar && !isCustomLine) {
      setValue('line', cigar.brand, {shouldDirty: true});
    }
  }

  return (
    <>
      <CigarField onSelect={prefillLine} />
      <SuggestedTextField name="line" />
      <BoxCodeField />
      {isNewBox && (
        <CountField
          control={control}
          name="quantity"
          label={t('quantity')}
          range={QUANTITY_RANGE}
        />
      )}
      <FieldRow>
        <CalendarDateField
          label={t('purchasedOn')}
          value={purchaseField.value}
          onChange={purchaseField.onChange}
        />
        <TextField
          control={control}
          name="price"
          label={t('price')}
          placeholder={t('optional')}
          inputMode="decimal"
        />
      </FieldRow>
      <ReadyDateFields />
      <SuggestedTextField name="location" />
      {!isNewBox && <AppText variant="caption">{t('quantityLocked')}</AppText>}
    </>
  );
}

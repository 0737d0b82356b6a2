import {useMemo, type ReactNode} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {
  CigarField,
  type CigarSelection,
} from '../../../components/form/CigarField';
import {FieldRow} from '../../../components/form/FieldRow';
import {TextField} from '../../../components/form/TextField';
import {TextFieldWithChips} from '../../../components/form/TextFieldWithChips';
import {QUANTITY_RANGE} from '../../../constants/limits';
import {listUsedValues} from '../../../domain/humidor/boxNames';
import {useRecords} from '../../../hooks/records/useRecords';
import {useRegisterCigars} from '../../../hooks/register/useRegisterCigars';
import type {BoxFormInput} from '../boxForm';
import {BoxCodeField} from './BoxCodeField';
import {CalendarDateField} from './CalendarDateField';
import {CountField} from './CountField';
import {ReadyDateFields} from './ReadyDateFields';

const SUGGESTION_COUNT = 8;

/** Offers the values of the member's other boxes. */
function SuggestedTextField({name}: {name: 'line' | 'location'}): ReactNode {
  const {t} = useTranslation('humidor', {keyPrefix: 'form'});
  const boxes = useRecords('boxes');
  const usedValues = useMemo(() => listUsedValues(boxes, name), [boxes, name]);
  return (
    <TextFieldWithChips
      name={name}
      label={t(name)}
      placeholder={t(`${name}Placeholder`)}
      autoCorrect={false}
      suggestions={usedValues.slice(0, SUGGESTION_COUNT)}
    />
  );
}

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
          placeholder={t('quantityPlaceholder')}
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
          placeholder={t('pricePlaceholder')}
          inputMode="decimal"
        />
      </FieldRow>
      <ReadyDateFields />
      <SuggestedTextField name="location" />
      {!isNewBox && <AppText variant="caption">{t('quantityLocked')}</AppText>}
    </>
  );
}

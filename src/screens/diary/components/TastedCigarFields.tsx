import {useRef, type ReactNode} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {CigarField} from '../../../components/form/CigarField';
import {TextField} from '../../../components/form/TextField';
import {useRecords} from '../../../hooks/records/useRecords';
import {useRegisterCigars} from '../../../hooks/register/useRegisterCigars';
import type {TastingFormValues} from '../../../models/tastingDraft';
import {BoxLinkField} from '../../humidor/components/BoxLinkField';

/** The cigar, its vitola and its box. Choosing a cigar or a box fills the fields that it determines. */
export function TastedCigarFields(): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'form'});
  const {control, getValues, setValue} = useFormContext<TastingFormValues>();
  const {field: boxField} = useController({control, name: 'boxId'});
  const boxes = useRecords('boxes');
  const registerCigars = useRegisterCigars().documents;
  const autofilledVitolaRef = useRef(
    getValues('registerCigarId') ? getValues('vitola') : '',
  );

  /** An unknown `vitola` clears an autofilled one, and keeps a typed one. */
  function fillVitola(vitola: string | null | undefined): void {
    if (vitola || getValues('vitola') === autofilledVitolaRef.current) {
      autofilledVitolaRef.current = vitola ?? '';
      setValue('vitola', vitola ?? '', {shouldValidate: true});
    }
  }

  /** The box's cigar replaces an empty name or the previous box's, and not a typed one. */
  function selectBox(boxId: string | null): void {
    const box = boxes.find(({id}) => id === boxId);
    const previousBox = boxes.find(({id}) => id === boxField.value);
    boxField.onChange(boxId);
    if (
      box &&
      ['', previousBox?.cigarName].includes(getValues('cigarName').trim())
    ) {
      setValue('cigarName', box.cigarName, {shouldValidate: true});
      setValue('registerCigarId', box.registerCigarId);
      fillVitola(
        registerCigars.find(({id}) => id === box.registerCigarId)?.vitola,
      );
    }
  }

  return (
    <>
      <CigarField onSelect={selection => fillVitola(selection.vitola)} />
      <TextField
        control={control}
        name="vitola"
        label={t('vitola')}
        placeholder={t('vitolaPlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <BoxLinkField value={boxField.value} onChange={selectBox} />
    </>
  );
}

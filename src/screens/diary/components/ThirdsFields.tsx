import type {ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextField} from '../../../components/form/TextField';
import {LONG_TEXT_MAX_LENGTH} from '../../../constants/limits';
import {THIRD_INDEXES} from '../../../domain/diary/thirds';
import type {TastingFormValues} from '../../../models/tastingDraft';

const COUNTER_MIN_LENGTH = LONG_TEXT_MAX_LENGTH * 0.8;

export function ThirdsFields(): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'thirds'});
  const {control} = useFormContext<TastingFormValues>();
  const thirds = useWatch({control, name: 'thirds'});
  return THIRD_INDEXES.map(index => (
    <TextField
      key={index}
      control={control}
      name={`thirds.${index}`}
      label={t(`${index}.label`)}
      placeholder={t(`${index}.placeholder`)}
      counterLimit={
        thirds[index].length >= COUNTER_MIN_LENGTH
          ? LONG_TEXT_MAX_LENGTH
          : undefined
      }
      multiline
    />
  ));
}

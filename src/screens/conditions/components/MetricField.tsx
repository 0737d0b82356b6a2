import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {
  TextField,
  type TextFieldProps,
} from '../../../components/form/TextField';
import {SAFE_RANGES, type Metric} from '../../../domain/conditions/safeRanges';
import type {ReadingFormInput, ReadingFormValues} from '../readingForm';

interface MetricFieldProps extends Omit<
  TextFieldProps<ReadingFormInput, ReadingFormValues>,
  'label'
> {
  name: Metric;
}

export function MetricField({
  name,
  ...fieldProps
}: MetricFieldProps): ReactNode {
  const {t} = useTranslation('conditions');
  const unit = t(`${name}.unit`);
  return (
    <TextField
      {...fieldProps}
      name={name}
      label={t(`${name}.name`)}
      hint={t('form.safeRange', {...SAFE_RANGES[name], unit})}
      inputMode="decimal"
      suffix={
        <AppText color="textSecondary" className="pr-4">
          {unit}
        </AppText>
      }
    />
  );
}

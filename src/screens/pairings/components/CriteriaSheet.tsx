import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {FormField} from '../../../components/form/FormField';
import {Sheet} from '../../../components/overlays/Sheet';
import {SegmentedControl} from '../../../components/SegmentedControl';
import type {PairingCriteria} from '../../../domain/pairings/suggestions';
import {timeOfDaySchema} from '../../../models/callables/coffeePairings';
import {strengthSchema} from '../../../models/registerCigar';
import {MinutesStepper} from './MinutesStepper';

interface CriteriaSheetProps {
  isOpen: boolean;
  criteria: PairingCriteria;
  onChange: (criteria: PairingCriteria) => void;
  onClose: () => void;
}

export function CriteriaSheet({
  isOpen,
  criteria,
  onChange,
  onClose,
}: CriteriaSheetProps): ReactNode {
  const {t} = useTranslation('pairings');
  return (
    <Sheet isOpen={isOpen} title={t('criteria.title')} onClose={onClose}>
      <FormField label={t('criteria.timeOfDay')}>
        <SegmentedControl
          label={t('criteria.timeOfDay')}
          options={timeOfDaySchema.options.map(value => ({
            value,
            label: t(`timeOfDay.${value}`),
          }))}
          value={criteria.timeOfDay}
          onChange={timeOfDay => onChange({...criteria, timeOfDay})}
        />
      </FormField>
      <FormField label={t('criteria.plannedMinutes')}>
        <MinutesStepper
          minutes={criteria.plannedMinutes}
          onChange={plannedMinutes => onChange({...criteria, plannedMinutes})}
        />
      </FormField>
      <FormField label={t('criteria.strength')}>
        <SegmentedControl
          label={t('criteria.strength')}
          options={strengthSchema.options.map(value => ({
            value,
            label: t(`strength.${value}`),
          }))}
          value={criteria.strength}
          onChange={strength => onChange({...criteria, strength})}
        />
      </FormField>
      <Button label={t('criteria.submit')} onPress={onClose} className="mt-2" />
    </Sheet>
  );
}

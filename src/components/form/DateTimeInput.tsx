import {useState, type ReactNode} from 'react';
import {useGateways} from '../../hooks/app/useAppDependencies';
import {formatDate} from '../../i18n/formatting';
import {PickerButton} from './PickerButton';

interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
}

/** Edits the date or the time of `value` and keeps the other part. Put it in a FormField. */
export function DateTimeInput(props: DateTimeInputProps): ReactNode {
  const {DateTimePicker} = useGateways();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = props.mode === 'date';
  return (
    <>
      <PickerButton
        label={props.label}
        valueText={formatDate(
          props.value.getTime(),
          isDate ? 'dayMonthYear' : 'time',
        )}
        icon={isDate ? 'calendar' : 'clock'}
        onPress={() => setIsOpen(true)}
      />
      <DateTimePicker
        {...props}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

import {format} from 'date-fns/format';
import {isValid} from 'date-fns/isValid';
import {parse} from 'date-fns/parse';
import type {ReactNode} from 'react';
import {Button} from '../../src/components/Button';
import {ThemedTextInput} from '../../src/components/form/ThemedTextInput';
import {Sheet} from '../../src/components/overlays/Sheet';
import type {DateTimePickerProps} from '../../src/gateways/DateTimePicker';

const PATTERNS = {date: 'yyyy-MM-dd', time: 'HH:mm'};

/** Takes a typed date or time in place of the system's picker. */
export function FakeDateTimePicker({
  isOpen,
  label,
  mode,
  value,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const pattern = PATTERNS[mode];

  function handleText(text: string): void {
    const date = parse(text, pattern, value);
    if (mode === 'date') {
      date.setHours(value.getHours(), value.getMinutes());
    }
    if (text.length === pattern.length && isValid(date)) {
      onChange(date);
    }
  }

  return (
    <Sheet isOpen={isOpen} title={label} onClose={onClose}>
      <ThemedTextInput
        aria-label="Picker value"
        defaultValue={format(value, pattern)}
        onChangeText={handleText}
        className="min-h-control rounded-field border border-border px-4"
      />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

import {parseISO} from 'date-fns/parseISO';
import type {ReactNode} from 'react';
import {DateTimeInput} from '../../../components/form/DateTimeInput';
import {FormField} from '../../../components/form/FormField';
import {toCalendarDate, type CalendarDate} from '../../../models/fields';

interface CalendarDateFieldProps {
  label: string;
  value: CalendarDate;
  onChange: (value: CalendarDate) => void;
}

export function CalendarDateField({
  label,
  value,
  onChange,
}: CalendarDateFieldProps): ReactNode {
  return (
    <FormField label={label}>
      <DateTimeInput
        mode="date"
        label={label}
        // Noon, because a clock change at midnight (as in Havana) could move the picked date.
        value={parseISO(`${value}T12:00`)}
        onChange={date => onChange(toCalendarDate(date))}
      />
    </FormField>
  );
}

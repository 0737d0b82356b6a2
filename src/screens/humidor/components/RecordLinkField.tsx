import {useState, type ReactNode} from 'react';
import {FormField} from '../../../components/form/FormField';
import {PickerButton} from '../../../components/form/PickerButton';
import {
  OptionSheet,
  type SheetOption,
} from '../../../components/overlays/OptionSheet';

interface RecordLinkFieldProps {
  label: string;
  hint?: string;
  noLinkLabel: string;
  options: SheetOption<string>[];
  value: string | null;
  onChange: (recordId: string | null) => void;
}

/** An optional link to one record. Renders nothing if `options` is empty. */
export function RecordLinkField({
  label,
  hint,
  noLinkLabel,
  options,
  value,
  onChange,
}: RecordLinkFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (options.length === 0) {
    return null;
  }
  const selectedOption = options.find(option => option.value === value);
  return (
    <FormField label={label} hint={hint}>
      <PickerButton
        label={label}
        valueText={selectedOption?.label ?? noLinkLabel}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={label}
        options={[{value: null, label: noLinkLabel}, ...options]}
        value={selectedOption?.value ?? null}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </FormField>
  );
}

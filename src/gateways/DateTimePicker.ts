export interface DateTimePickerProps {
  isOpen: boolean;
  label: string;
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
  onClose: () => void;
}

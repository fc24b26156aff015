import type { FieldProps } from './FieldFrame';

export type MomentMode = 'date' | 'time';

export interface PickedFieldProps extends FieldProps {
  /** `YYYY-MM-DD` for a day, `HH:mm` for a time, or ''. */
  value: string;
  onChange: (value: string) => void;
  /** Shows a button that empties the field. */
  clearable?: boolean;
  /** Where a phone's picker opens while the field is empty; now by default. */
  startAt?: string;
  placeholder?: string;
  disabled?: boolean;
}

export interface MomentFieldProps extends PickedFieldProps {
  mode: MomentMode;
  /** The value in the user's language. */
  shown: string;
}

const icons = {
  date: 'calendar-blank-outline',
  time: 'clock-outline',
} as const;

/** The icon gives way to the clear button, so that two fields fit side by side. */
export function momentIcon({
  mode,
  value,
  clearable,
}: Pick<MomentFieldProps, 'mode' | 'value' | 'clearable'>) {
  return clearable && value !== '' ? undefined : icons[mode];
}

/** Pickers work on local instants; noon, and a day without a clock change, always exist. */
export function toPickerDate(mode: MomentMode, value: string): Date {
  if (value === '') return new Date();
  const [first, second, third] = value.split(/[-:]/).map(Number);
  return mode === 'date'
    ? new Date(first, second - 1, third, 12)
    : new Date(2024, 0, 15, first, second);
}

const pad = (part: number) => String(part).padStart(2, '0');

export function fromPickerDate(mode: MomentMode, date: Date): string {
  return mode === 'date'
    ? [date.getFullYear(), date.getMonth() + 1, date.getDate()]
        .map(pad)
        .join('-')
    : [date.getHours(), date.getMinutes()].map(pad).join(':');
}

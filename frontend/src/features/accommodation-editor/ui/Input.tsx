import type { FieldPathByValue } from 'react-hook-form';

import { FormText } from '@/shared/form';
import type { TextFieldProps } from '@/shared/ui/TextField';

import type { AccommodationValues } from '../model/values';
import { type FormProps, idOf } from './parts';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

const keyboards = {
  text: {},
  code: { autoCapitalize: 'characters', autoCorrect: false },
  whole: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', ...verbatim },
  url: { inputMode: 'url', ...verbatim },
} as const;

interface InputProps extends FormProps, Omit<TextFieldProps, 'onChange'> {
  name: FieldPathByValue<AccommodationValues, string>;
  keyboard?: keyof typeof keyboards;
}

/** A typed field whose test id follows its name. */
export function Input({ form, keyboard = 'text', ...field }: InputProps) {
  return (
    <FormText
      control={form.control}
      testID={idOf(field.name)}
      autoComplete="off"
      {...keyboards[keyboard]}
      {...field}
    />
  );
}

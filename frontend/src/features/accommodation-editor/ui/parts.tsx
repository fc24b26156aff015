import type { ComponentProps, ReactNode } from 'react';
import { type FieldPathByValue, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormText } from '@/shared/form';
import { Fold } from '@/shared/ui/Fold';
import type { TextFieldProps } from '@/shared/ui/TextField';

import type { Form } from '../model/formSchema';
import type { AccommodationValues } from '../model/values';

export interface FormProps {
  form: Form;
}

export const idOf = (part: string) => `accommodation-editor-${part}`;

export const useEditorText = () =>
  useTranslation(['accommodationEditor', 'accommodation', 'common']).t;

/** For a field in a `Pair`: side by side where both fit, otherwise one under the other. */
export const HALF = 'min-w-32 flex-1';
export const WIDE_HALF = 'min-w-40 flex-1';

export function Pair({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-x-2 gap-y-3">{children}</View>;
}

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
  limitText?: (limit: number) => string;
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

interface SectionProps extends FormProps, ComponentProps<typeof Fold> {
  /** An error in any of them opens the section. */
  holds: readonly (keyof AccommodationValues)[];
}

export function Section({ form, holds, ...fold }: SectionProps) {
  const { errors } = useFormState({ control: form.control });
  return <Fold {...fold} forceOpen={holds.some((name) => name in errors)} />;
}

export const summaryOf = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

import type { ComponentProps } from 'react';
import { useFormState } from 'react-hook-form';

import { Fold } from '@/shared/ui/Fold';

import type { AccommodationValues } from '../model/values';
import type { FormProps } from './parts';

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

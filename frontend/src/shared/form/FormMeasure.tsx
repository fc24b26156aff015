import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useFormat } from '@/shared/i18n';
import type { FieldProps } from '@/shared/ui/FieldFrame';
import { TextField } from '@/shared/ui/TextField';

import { type Measure, measureFormat, type Quantity } from './measure';
import { type Binding, useField } from './useField';

interface FormMeasureProps<Values extends FieldValues>
  extends Binding<Values, Measure>, FieldProps {
  quantity: Quantity;
}

/** A distance or a length, typed in the user's units. */
export function FormMeasure<Values extends FieldValues>({
  control,
  name,
  quantity,
  ...props
}: FormMeasureProps<Values>) {
  const { unit, write, read } = measureFormat(useFormat(), quantity);
  const { value, onChange, ...field } = useField<Values, Measure>({
    control,
    name,
    limitText: (limit) => `${write(limit)}\u00a0${unit}`,
  });
  const textOf = (measure: Measure) =>
    typeof measure === 'string' ? measure : write(measure);

  const [opening] = useState(value);
  // "7," reads as 7, and must stay as it was typed.
  const [typing, setTyping] = useState({ text: textOf(value), value, unit });
  const isTyped = typing.value === value && typing.unit === unit;

  function type(text: string) {
    const reading = read(text);
    const entered = reading.ok ? reading.value : text;
    const measure = text === textOf(opening) ? opening : entered;
    setTyping({ text, value: measure, unit });
    onChange(measure);
  }

  return (
    <TextField
      {...props}
      {...field}
      value={isTyped ? typing.text : textOf(value)}
      onChangeText={type}
      inputMode="decimal"
      suffix={unit}
    />
  );
}

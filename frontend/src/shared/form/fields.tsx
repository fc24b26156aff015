import type { FieldValues } from 'react-hook-form';

import { ChipGroup, type ChipGroupProps } from '@/shared/ui/ChipGroup';
import { ChoiceField, type ChoiceFieldProps } from '@/shared/ui/ChoiceField';
import { DayField } from '@/shared/ui/DayField';
import type { PickedFieldProps } from '@/shared/ui/moment';
import { SwitchRow, type SwitchRowProps } from '@/shared/ui/SwitchRow';
import { TextField, type TextFieldProps } from '@/shared/ui/TextField';
import { TimeField } from '@/shared/ui/TimeField';

import { type Binding, useField } from './useField';

type Bound<Props, Values extends FieldValues, Value> = Binding<Values, Value> &
  Omit<Props, 'value' | 'onChange'>;

export function FormText<Values extends FieldValues>({
  control,
  name,
  limitText,
  ...props
}: Bound<TextFieldProps, Values, string>) {
  const { onChange, ...field } = useField<Values, string>({
    control,
    name,
    limitText,
  });
  return <TextField {...props} {...field} onChangeText={onChange} />;
}

export function FormDay<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<PickedFieldProps, Values, string>) {
  const { value, onChange, error } = useField<Values, string>({
    control,
    name,
  });
  return (
    <DayField {...props} value={value} onChange={onChange} error={error} />
  );
}

export function FormTime<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<PickedFieldProps, Values, string>) {
  const { value, onChange, error } = useField<Values, string>({
    control,
    name,
  });
  return (
    <TimeField {...props} value={value} onChange={onChange} error={error} />
  );
}

export function FormSwitch<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<SwitchRowProps, Values, boolean>) {
  const { value, onChange, error } = useField<Values, boolean>({
    control,
    name,
  });
  return (
    <SwitchRow {...props} value={value} onChange={onChange} error={error} />
  );
}

export function FormChoice<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<ChoiceFieldProps<string>, Values, string>) {
  const field = useField<Values, string>({ control, name });
  return <ChoiceField {...props} {...field} />;
}

export function FormChips<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<ChipGroupProps<string>, Values, string>) {
  const { value, onChange } = useField<Values, string>({ control, name });
  return <ChipGroup {...props} value={value} onChange={onChange} />;
}

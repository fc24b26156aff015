import { useState } from 'react';

import { partID, type Choice } from './choice';
import { ChoiceSheet, type ChoiceSheetProps } from './ChoiceSheet';
import { PressField, type PressFieldProps } from './PressField';

export interface ChoiceFieldProps<Value extends string>
  extends
    Omit<PressFieldProps, 'value' | 'onPress'>,
    Pick<ChoiceSheetProps<Value>, 'options' | 'value' | 'onChange' | 'filter'> {
  /** Adds a first option of this name, whose value is ''. */
  noneLabel?: '' extends Value ? string : never;
}

/** Its options' test ids are its own with `-option-VALUE` appended. */
export function ChoiceField<Value extends string>({
  options,
  value,
  onChange,
  filter,
  noneLabel,
  ...field
}: ChoiceFieldProps<Value>) {
  const [open, setOpen] = useState(false);
  const none: Choice<Value> = { value: '' as Value, label: noneLabel ?? '' };
  const choices = noneLabel ? [none, ...options] : options;
  const current = value ?? none.value;
  const chosen = choices.find((choice) => choice.value === current);
  return (
    <>
      <PressField
        {...field}
        value={chosen?.label ?? ''}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet
        open={open}
        onClose={() => setOpen(false)}
        title={field.label}
        options={choices}
        value={current}
        onChange={onChange}
        filter={filter}
        testID={partID(field.testID, 'option')}
      />
    </>
  );
}

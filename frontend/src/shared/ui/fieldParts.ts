import { useId } from 'react';

import type { FieldProps } from './FieldFrame';

/** The classes of a field's outlined box. */
export function fieldBox(error: string | undefined, focused = false) {
  const calm = focused ? 'border-main' : 'border-field';
  return `flex-row items-center rounded-control border ${error ? 'border-on-danger' : calm}`;
}

/** Splits a field's props between frame and control, and ties the control to its hint or error. */
export function useFieldParts<Props extends FieldProps>(props: Props) {
  const { label, hint, error, className, testID, ...rest } = props;
  const noteID = useId();
  const note = error || hint;
  return {
    frame: { label, hint, error, className, testID, noteID },
    control: {
      testID,
      'aria-label': label,
      'aria-describedby': note ? noteID : undefined,
      accessibilityHint: note,
    },
    rest,
  };
}

import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { useProblemText } from '@/shared/i18n';

/** Names one of a form's values. */
export interface Binding<Values extends FieldValues, Value> {
  control: Control<Values, unknown, unknown>;
  name: FieldPathByValue<Values, Value>;
  /** Writes the limit in this field's error, as `format.distance` does. */
  limitText?: (limit: number) => string;
}

/** A form value as the controlled fields take it, with its error in the user's language. */
export function useField<Values extends FieldValues, Value>({
  control,
  name,
  limitText,
}: Binding<Values, Value>) {
  const { field, fieldState } = useController({ control, name });
  const problemText = useProblemText();
  const message = fieldState.error?.message;
  return {
    value: field.value as Value,
    onChange: field.onChange as (value: Value) => void,
    error: message && problemText(message, limitText),
    ref: field.ref,
  };
}

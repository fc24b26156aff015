import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { BareInput, type BareInputProps } from './BareInput';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { fieldBox, useFieldParts } from './fieldParts';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, BareInputProps {
  /** A unit, or an IconButton. */
  suffix?: ReactNode;
}

export function TextField(props: TextFieldProps) {
  const { frame, control, rest } = useFieldParts(props);
  const { suffix, onFocus, onBlur, ...input } = rest;
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...frame}>
      <View className={fieldBox(frame.error, focused)}>
        <BareInput
          {...control}
          aria-invalid={Boolean(frame.error)}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          className={input.multiline ? 'min-h-28 p-3' : 'min-h-12 px-3'}
        />
        {typeof suffix === 'string' ? (
          <Text tone="secondary" className="pr-3">
            {suffix}
          </Text>
        ) : (
          suffix
        )}
      </View>
    </FieldFrame>
  );
}

import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { fonts, typeScale, useColors } from '@/shared/theme';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** The typing area of a field; the frame around it shows the focus. */
export function BareInput({ className = '', ...rest }: BareInputProps) {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.secondary}
      cursorColor={colors.action}
      {...rest}
      className={`min-w-0 flex-1 web:outline-none ${className}`}
      style={{
        color: colors.main,
        fontFamily: fonts.regular,
        fontSize: typeScale.body.fontSize,
      }}
    />
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { partID } from './choice';
import { useFaultyField } from './faultyFields';
import { Icon } from './Icon';
import { Text } from './Text';

/** What every field takes. */
export interface FieldProps {
  label: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
  /** For the outer frame, such as `flex-1` in a row of fields. */
  className?: string;
  /** Names the control; its error gets `-error` appended. */
  testID?: string;
}

interface FieldFrameProps extends Partial<FieldProps> {
  children: ReactNode;
  /** The id by which the control refers to its hint or error. */
  noteID?: string;
}

export function FieldFrame({
  label,
  hint,
  error,
  className = '',
  children,
  noteID,
  testID,
}: FieldFrameProps) {
  const ref = useFaultyField(Boolean(error));
  return (
    <View ref={ref} collapsable={false} className={`gap-1 ${className}`}>
      {label ? (
        <Text variant="note" bold tone="secondary">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <View className="flex-row items-start gap-1">
          <Icon name="alert-circle-outline" size={16} tone="danger" />
          <Text
            id={noteID}
            role="alert"
            aria-live="polite"
            variant="note"
            tone="danger"
            className="flex-1"
            testID={partID(testID, 'error')}
          >
            {error}
          </Text>
        </View>
      ) : hint ? (
        <Text id={noteID} variant="note" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

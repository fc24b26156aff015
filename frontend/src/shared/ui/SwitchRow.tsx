import { View } from 'react-native';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { SwitchMark } from './SwitchMark';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SwitchRowProps extends FieldProps {
  value: boolean;
  onChange: (value: boolean) => void;
  icon?: IconName;
  /** Disables the switch, and is shown in place of the hint. */
  disabledReason?: string;
}

export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  icon,
  disabledReason,
  ...frame
}: SwitchRowProps) {
  const note = disabledReason || hint;
  const disabled = Boolean(disabledReason);
  return (
    <FieldFrame {...frame}>
      <Touchable
        dimDisabled={false}
        role="switch"
        aria-label={label}
        aria-checked={value}
        accessibilityHint={note}
        disabled={disabled}
        onPress={() => onChange(!value)}
        testID={frame.testID}
        className="min-h-12 flex-row items-center gap-3 py-1"
      >
        {icon && <Icon name={icon} />}
        <View className="flex-1 gap-0.5">
          <Text bold tone={disabled ? 'secondary' : 'main'}>
            {label}
          </Text>
          {note ? (
            <Text variant="note" tone="secondary">
              {note}
            </Text>
          ) : null}
        </View>
        <SwitchMark on={value} disabled={disabled} />
      </Touchable>
    </FieldFrame>
  );
}

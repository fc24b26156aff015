import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variants = {
  primary: { frame: 'bg-action', tone: 'onAction' },
  outline: { frame: 'border border-rim', tone: 'main' },
  link: { frame: '', tone: 'action' },
  danger: { frame: 'bg-danger', tone: 'danger' },
} as const;

export type ButtonVariant = keyof typeof variants;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Smaller, for use inside cards and rows. */
  compact?: boolean;
  className?: string;
  'aria-label'?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled,
  compact = false,
  className = '',
  ...rest
}: ButtonProps) {
  const { frame, tone } = variants[variant];
  const size = compact ? 'min-h-11 px-2' : 'min-h-12 px-4';
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      dimDisabled={!busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`min-w-11 flex-row items-center justify-center gap-1.5 rounded-control py-1.5 ${size} ${frame} ${className}`}
    >
      {busy && <Spinner tone={tone} />}
      {!busy && icon && (
        <Icon name={icon} size={compact ? 18 : 20} tone={tone} />
      )}
      <Text
        bold
        variant={compact ? 'note' : 'body'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface FieldValueProps {
  value: string;
  placeholder: string;
  icon?: IconName;
}

/** The icon and text inside a field that is picked, not typed. */
export function FieldValue({ value, placeholder, icon }: FieldValueProps) {
  return (
    <>
      {icon && <Icon name={icon} size={20} />}
      <Text
        tone={value ? 'main' : 'secondary'}
        numberOfLines={3}
        className="flex-1"
      >
        {value || placeholder}
      </Text>
    </>
  );
}

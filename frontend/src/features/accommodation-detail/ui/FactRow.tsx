import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { showToast } from '@/shared/ui/toast';
import { Touchable } from '@/shared/ui/Touchable';

interface FactRowProps {
  label: string;
  /** Without one, there is no row. */
  value: string | undefined;
  icon?: IconName;
  onPress?: () => void;
  hint?: string;
  /** Cuts the value to one line, for web addresses. */
  brief?: boolean;
  testID?: string;
}

export function FactRow({
  label,
  value,
  icon,
  onPress,
  hint,
  brief,
  testID,
}: FactRowProps) {
  if (!value) return null;
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      onPress={onPress}
      accessibilityHint={hint}
      testID={testID}
      className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 py-1"
    >
      <Text variant="detail" tone="secondary">
        {label}
      </Text>
      <View className="max-w-full flex-row items-center gap-2">
        <Text
          variant="detail"
          bold
          numberOfLines={brief ? 1 : undefined}
          className="shrink"
        >
          {value}
        </Text>
        {onPress && icon && <Icon name={icon} size={18} />}
      </View>
    </Frame>
  );
}

export function CopyRow(
  props: Pick<FactRowProps, 'label' | 'value' | 'testID'>
) {
  const { t } = useTranslation(['accommodationDetail', 'common']);
  async function copy() {
    const copied = await setStringAsync(props.value ?? '').catch(() => false);
    showToast(t(copied ? 'common:copied' : 'cannotCopy'));
  }
  return (
    <FactRow
      {...props}
      icon="content-copy"
      hint={t('copyHint')}
      onPress={copy}
    />
  );
}

export function LinkRow({
  value,
  ...props
}: Pick<FactRowProps, 'label' | 'value' | 'onPress' | 'testID'>) {
  const shown = value?.replace(/^https?:\/\/(www\.)?|\/$/gi, '');
  return <FactRow {...props} value={shown} icon="open-in-new" brief />;
}

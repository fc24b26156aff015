import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Action } from './action';
import { partID } from './choice';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { fills } from './tones';
import { Touchable } from './Touchable';

const icons = {
  neutral: 'information-outline',
  selected: 'information-outline',
  good: 'check-circle-outline',
  attention: 'alert-outline',
  danger: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof icons;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => void;
  testID?: string;
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = icons[tone],
  action,
  onDismiss,
  testID,
}: NoticeProps) {
  const { t } = useTranslation();
  const fill = fills[tone];
  return (
    <View
      testID={testID}
      role={tone === 'danger' ? 'alert' : 'status'}
      className={`flex-row items-start rounded-control pl-3 ${fill.className}`}
    >
      <View className="py-3 pr-2">
        <Icon name={icon} size={20} tone={fill.tone} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 pr-3">
        <View className="min-h-11 shrink grow justify-center py-2">
          {title ? (
            <Text variant="note" bold tone={fill.tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="note" tone={fill.tone}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            testID={action.testID ?? partID(testID, 'action')}
            className="min-h-11 min-w-11 max-w-full justify-center"
          >
            <Text variant="note" bold tone={fill.tone} className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('close')}
          tone={fill.tone}
          onPress={onDismiss}
          testID={partID(testID, 'dismiss')}
        />
      )}
    </View>
  );
}

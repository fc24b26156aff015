import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Action } from './action';
import { Button } from './Button';
import { partID } from './choice';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { fills } from './tones';

export interface StateViewProps {
  kind?: 'empty' | 'loading' | 'error';
  icon?: IconName;
  /** Loading and error states have one of their own. */
  title?: string;
  message?: string;
  action?: Action;
  /** A link under the button. */
  secondAction?: Action;
  testID?: string;
}

export function StateView({
  kind = 'empty',
  icon = kind === 'error' ? 'alert-circle-outline' : 'map-outline',
  title,
  message,
  action,
  secondAction,
  testID,
}: StateViewProps) {
  const { t } = useTranslation(['ui', 'common']);
  const titles = { empty: '', loading: t('common:loading'), error: t('error') };
  const fill = kind === 'error' ? fills.attention : fills.selected;
  return (
    <View
      testID={testID}
      aria-live={kind === 'empty' ? 'off' : 'polite'}
      className="w-full max-w-sm grow items-center justify-center gap-2 self-center px-4 py-8"
    >
      <View
        className={`mb-2 h-20 w-20 items-center justify-center rounded-full ${fill.className}`}
      >
        {kind === 'loading' ? (
          <Spinner tone={fill.tone} />
        ) : (
          <Icon name={icon} size={36} tone={fill.tone} />
        )}
      </View>
      <Text variant="heading" heading={2} className="max-w-full text-center">
        {title ?? titles[kind]}
      </Text>
      {message ? (
        <Text
          variant="detail"
          tone="secondary"
          className="max-w-full text-center"
        >
          {message}
        </Text>
      ) : null}
      {action && (
        <Button
          testID={partID(testID, 'action')}
          {...action}
          className="mt-3 max-w-full"
        />
      )}
      {secondAction && (
        <Button
          testID={partID(testID, 'second-action')}
          {...secondAction}
          variant="link"
          className="max-w-full"
        />
      )}
    </View>
  );
}

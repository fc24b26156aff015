import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FittedTitle } from './FittedTitle';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** With this or `onClose` the header is compact; without, it is a tab's large title. */
  onBack?: () => void;
  onClose?: () => void;
  /** IconButtons. */
  actions?: ReactNode;
  /** Its buttons get `-back` and `-close` appended. */
  testID?: string;
}

export function Header({
  title,
  onBack,
  onClose,
  actions,
  testID = 'header',
}: HeaderProps) {
  const { t } = useTranslation();
  const compact = Boolean(onBack ?? onClose);
  return (
    <View
      testID={testID}
      className={`flex-row items-center pr-1.5 ${compact ? 'min-h-14 pl-1' : 'min-h-16 pl-4'}`}
    >
      {onBack && (
        <IconButton
          icon="chevron-left"
          label={t('back')}
          onPress={onBack}
          testID={`${testID}-back`}
        />
      )}
      {onClose && (
        <IconButton
          icon="close"
          label={t('close')}
          onPress={onClose}
          testID={`${testID}-close`}
        />
      )}
      {compact ? (
        <Text
          variant="heading"
          heading={1}
          numberOfLines={2}
          className="flex-1 py-1 pr-2"
        >
          {title}
        </Text>
      ) : (
        <FittedTitle title={title} />
      )}
      {actions}
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

interface LockedTripsNoteProps {
  count: number;
}

/** Says that a list or a total leaves locked trips out. */
export function LockedTripsNote({ count }: LockedTripsNoteProps) {
  const { t } = useTranslation('trips');
  if (count === 0) return null;
  return (
    <View className="flex-row items-center gap-1" testID="trip-locked-note">
      <Icon name="lock-outline" size={14} tone="secondary" />
      <Text variant="small" tone="secondary" className="flex-1">
        {t('lockedLeftOut', { count })}
      </Text>
    </View>
  );
}

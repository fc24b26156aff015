import type { Accommodation } from '@camper/domain/records';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useContactActions } from '@/entities/accommodation';
import { Icon } from '@/shared/ui/Icon';
import { QuickAction } from '@/shared/ui/QuickAction';
import { Text } from '@/shared/ui/Text';

interface ArrivalProps {
  accommodation: Accommodation;
}

/** What one needs at the barrier, before any scrolling. */
export function Arrival({ accommodation }: ArrivalProps) {
  const { t } = useTranslation('accommodationDetail');
  const { openMaps, call, write, openWebsite } =
    useContactActions(accommodation);
  const actions = [
    {
      name: 'directions',
      icon: 'navigation-variant-outline',
      onPress: openMaps,
    },
    { name: 'call', icon: 'phone-outline', onPress: call },
    { name: 'write', icon: 'email-outline', onPress: write },
    { name: 'website', icon: 'web', onPress: openWebsite },
  ] as const;

  return (
    <>
      {accommodation.arrivalNotes ? (
        <View
          testID="accommodation-detail-arrival"
          className="gap-1 rounded-control bg-attention p-3"
        >
          <View className="flex-row items-center gap-1.5">
            <Icon name="key-outline" size={16} tone="attention" />
            <Text variant="note" bold tone="attention" heading={2}>
              {t('arrivalNotes')}
            </Text>
          </View>
          <Text selectable>{accommodation.arrivalNotes}</Text>
        </View>
      ) : null}
      {actions.some(({ onPress }) => onPress) && (
        <View className="flex-row py-1">
          {actions.map(
            ({ name, icon, onPress }) =>
              onPress && (
                <View key={name} className="w-1/4 flex-row">
                  <QuickAction
                    icon={icon}
                    label={t(`place.${name}`)}
                    onPress={onPress}
                    testID={`accommodation-detail-${name}`}
                  />
                </View>
              )
          )}
        </View>
      )}
    </>
  );
}

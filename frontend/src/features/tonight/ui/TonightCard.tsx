import type { Accommodation } from '@camper/domain/records';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  useAccommodationText,
  useContactActions,
} from '@/entities/accommodation';
import { useFormat } from '@/shared/i18n';
import { Badge } from '@/shared/ui/Badge';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

interface TonightCardProps {
  accommodation: Accommodation;
  /** It is the day of check-out, and nothing is entered for tonight. */
  isLeaving: boolean;
  onOpen: () => void;
  onExtend?: () => void;
}

export function TonightCard({
  accommodation,
  isLeaving,
  onOpen,
  onExtend,
}: TonightCardProps) {
  const { t } = useTranslation(['accommodationDetail', 'accommodation']);
  const format = useFormat();
  const pitch = useAccommodationText().pitch(accommodation);
  const { openMaps } = useContactActions(accommodation);
  const { name, checkOutTime } = accommodation;
  const leaving = checkOutTime
    ? t('tonight.leavingBy', { time: format.time(checkOutTime) })
    : t('tonight.leaving');

  return (
    <Card testID="dashboard-tonight">
      <Touchable
        onPress={onOpen}
        className="min-h-11 flex-row items-center gap-1"
        testID="dashboard-tonight-open"
      >
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View className="shrink">
            <Text variant="small" tone="secondary">
              {isLeaving ? leaving : t('accommodation:tonight')}
            </Text>
            <Text bold numberOfLines={2}>
              {name}
            </Text>
          </View>
          {pitch && <Badge label={pitch} tone="selected" />}
        </View>
        <Icon name="chevron-right" tone="secondary" />
      </Touchable>
      <View className="flex-row flex-wrap gap-2 pt-1">
        {openMaps && (
          <Button
            compact
            variant="outline"
            icon="navigation-variant-outline"
            label={t('openInMaps')}
            onPress={openMaps}
            className="grow"
            testID="dashboard-tonight-maps"
          />
        )}
        {onExtend && (
          <Button
            compact
            variant="outline"
            icon="plus"
            label={t('oneMoreNight')}
            onPress={onExtend}
            className="grow"
            testID="dashboard-tonight-extend"
          />
        )}
      </View>
    </Card>
  );
}

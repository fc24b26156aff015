import type { AdArea } from '@camper/domain/sync';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { sync, useSyncValue } from '@/logbook/sync';
import { useFormat } from '@/shared/i18n';
import { Badge } from '@/shared/ui/Badge';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { showToast } from '@/shared/ui/toast';
import { Touchable } from '@/shared/ui/Touchable';

import { adPreferences } from '../model/adPreferences';

const FRESH_FOR_MS = 60 * 60_000;

interface AdSlotProps {
  area: AdArea;
  /** Margins, which take no room while there is no ad. */
  className?: string;
}

/** With the area's toggle off, there is no slot and no request. */
export function AdSlot(props: AdSlotProps) {
  return adPreferences[props.area].useValue() ? <PartnerAd {...props} /> : null;
}

function PartnerAd({ area, className = '' }: AdSlotProps) {
  const { t } = useTranslation('ads');
  const { language } = useFormat();
  const serverUrl = useSyncValue((status) => status.serverUrl);
  const { data: placement } = useQuery({
    queryKey: ['ads', serverUrl, area, language],
    async queryFn() {
      const placements = await sync.listAds(area, language);
      return placements[Math.floor(Math.random() * placements.length)] ?? null;
    },
    staleTime: FRESH_FOR_MS,
    gcTime: 0,
  });
  if (!placement) return null;
  return (
    <Touchable
      role="link"
      onPress={() =>
        Linking.openURL(placement.url).catch(() => showToast(t('cannotOpen')))
      }
      className={`gap-1 rounded-card border border-rim p-4 ${className}`}
      testID={`ads-${area}-slot`}
    >
      <View className="flex-row items-center gap-2">
        <Badge label={t('label')} />
        <Text
          variant="note"
          tone="secondary"
          numberOfLines={1}
          className="flex-1"
        >
          {placement.partner}
        </Text>
        <Icon name="open-in-new" size={16} tone="secondary" />
      </View>
      <Text bold>{placement.title}</Text>
      {placement.text ? (
        <Text variant="detail" tone="secondary">
          {placement.text}
        </Text>
      ) : null}
    </Touchable>
  );
}

import type { Position } from '@camper/domain/geo';
import { type Campsite, NEARBY_RADIUS_KM } from '@camper/domain/sync';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProblemMessage } from '@/entities/sync';
import { problemOf } from '@/logbook/sync';
import { useFormat } from '@/shared/i18n';
import { MapView } from '@/shared/map';
import { useHelp } from '@/shared/navigation/useHelp';
import { Row } from '@/shared/ui/Row';
import { StateView } from '@/shared/ui/StateView';
import { Text } from '@/shared/ui/Text';

import { useNearbyCampsites } from '../model/useNearbyCampsites';

interface CampsiteResultsProps {
  centre: Position;
  onPick: (campsite: Campsite) => void;
}

export function CampsiteResults({ centre, onPick }: CampsiteResultsProps) {
  const { t } = useTranslation(['nearby', 'common']);
  const format = useFormat();
  const help = useHelp('find-nearby-campsites');
  const {
    data: found,
    error,
    isFetching,
    refetch,
  } = useNearbyCampsites(centre);
  const problem = useProblemMessage(
    error && !isFetching ? problemOf(error) : undefined
  );

  if (problem) {
    const retry = { label: t('common:retry'), onPress: () => void refetch() };
    return (
      <StateView
        kind="error"
        icon="cloud-off-outline"
        title={t('failed')}
        message={problem}
        action={retry}
        secondAction={help}
        testID="nearby-failed"
      />
    );
  }
  if (!found) return <StateView kind="loading" />;
  if (found.length === 0) {
    const message = t('none.message', {
      distance: format.distance(NEARBY_RADIUS_KM),
    });
    return (
      <StateView
        icon="tent"
        title={t('none.title')}
        message={message}
        secondAction={help}
        testID="nearby-none"
      />
    );
  }

  const nameOf = ({ name }: Campsite) => name || t('unnamed');
  const pins = found.map(({ campsite }) => ({
    id: campsite.osmId,
    title: nameOf(campsite),
    lat: campsite.lat,
    lon: campsite.lon,
  }));
  function pickPin(id: string) {
    const picked = found?.find(({ campsite }) => campsite.osmId === id);
    if (picked) onPick(picked.campsite);
  }
  return (
    <View className="gap-2">
      <MapView
        pins={[
          ...pins,
          {
            lat: centre.lat,
            lon: centre.lon,
            id: 'centre',
            title: t('centre'),
            isMuted: true,
          },
        ]}
        onPinPress={pickPin}
        className="h-56 rounded-card"
        testID="nearby-map"
      />
      <Text variant="small" tone="secondary" testID="nearby-credit">
        {t('credit')}
      </Text>
      <View>
        {found.map(({ campsite, km }) => (
          <Row
            key={campsite.osmId}
            icon="tent"
            title={nameOf(campsite)}
            trailing={
              <Text variant="detail" tone="secondary">
                {format.distance(km)}
              </Text>
            }
            onPress={() => onPick(campsite)}
            testID="nearby-result"
          />
        ))}
      </View>
    </View>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProblemMessage, useSyncCommand } from '@/entities/sync';
import { JoinScreen } from '@/features/trip-sharing';
import { useTrip } from '@/logbook';
import { sync, useSyncValue } from '@/logbook/sync';
import { PageHeader } from '@/shared/navigation/PageHeader';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useHelp } from '@/shared/navigation/useHelp';

export function JoinTripPage() {
  const { t } = useTranslation(['share', 'sync']);
  const { navigate, replace } = useAppNavigation();
  const [tripId, setTripId] = useState<string>();
  const fetching = useSyncCommand();
  const hasArrived = !!useTrip(tripId);
  const isFocused = useIsFocused();
  const obstacle = useProblemMessage(
    useSyncValue(({ serverUrl, needsRejoin }) =>
      !serverUrl ? 'noServer' : needsRejoin ? 'needsRejoin' : undefined
    )
  );
  const fetchTrip = () => void fetching.run(sync.syncNow);

  useEffect(() => {
    if (tripId && hasArrived && isFocused) replace('TripDetail', { tripId });
  }, [tripId, hasArrived, isFocused, replace]);

  return (
    <JoinScreen
      header={<PageHeader title={t('join.title')} />}
      help={useHelp()}
      arrival={
        tripId ? (fetching.isRunning ? 'fetching' : 'missing') : undefined
      }
      setUp={
        obstacle
          ? {
              message: obstacle,
              action: {
                label: t('sync:title'),
                onPress: () => navigate('DeviceSync'),
              },
            }
          : undefined
      }
      onJoin={async (typedCode) => {
        setTripId(await sync.joinTrip(typedCode));
        fetchTrip();
      }}
      onCheckAgain={fetchTrip}
    />
  );
}

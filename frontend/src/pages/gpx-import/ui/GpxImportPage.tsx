import { useTranslation } from 'react-i18next';

import {
  GpxPickScreen,
  GpxPreviewScreen,
  takesTracks,
  tripIdForTrack,
  useAttempt,
  useDestination,
  useGpxFile,
  useShowSavedTrack,
} from '@/features/routes';
import { useTrips } from '@/logbook';
import { saveImportedTrack } from '@/logbook/recorder';
import { PageHeader } from '@/shared/navigation/PageHeader';
import { useParams } from '@/shared/navigation/useAppNavigation';
import { useHelp } from '@/shared/navigation/useHelp';

export function GpxImportPage() {
  const { t } = useTranslation('gpx');
  const { tripId } = useParams<'GpxImport'>();
  const { state, pick, cancel } = useGpxFile();
  const track = state.step === 'read' ? state.track : undefined;
  const trips = useTrips();
  const open = trips.filter(takesTracks);
  const destination = useDestination(
    open,
    tripId ?? tripIdForTrack(open, track?.packed.startedAt),
    { distanceKm: track?.packed.distanceKm, name: track?.name }
  );
  const attempt = useAttempt();
  const showSaved = useShowSavedTrack();
  const help = useHelp();
  const header = <PageHeader title={t('import')} />;

  if (state.step !== 'read') {
    return (
      <GpxPickScreen
        header={header}
        state={state}
        help={help}
        onPick={pick}
        onCancel={cancel}
      />
    );
  }

  const confirm = () => {
    const chosen = destination.submit();
    if (!chosen) return;
    void attempt.run(async () => {
      await saveImportedTrack(state.track, chosen);
      showSaved(chosen, t('imported'));
    });
  };

  return (
    <GpxPreviewScreen
      header={header}
      fileName={state.fileName}
      track={state.track}
      destination={destination}
      hasLockedTrips={trips.some(({ locked }) => locked)}
      attempt={attempt}
      onPickAnother={pick}
      onConfirm={confirm}
    />
  );
}

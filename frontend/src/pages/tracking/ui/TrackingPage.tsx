import { useTranslation } from 'react-i18next';

import {
  obviousTrip,
  StartProblemNotice,
  takesRecordings,
  useSwitchOn,
} from '@/features/routes';
import { useTrips } from '@/logbook';
import { useRecordingStatus } from '@/logbook/recorder';
import { fixSource } from '@/shared/location';
import {
  useAppNavigation,
  useParams,
} from '@/shared/navigation/useAppNavigation';
import { Notice } from '@/shared/ui/Notice';

import { RecordingView } from './RecordingView';
import { StartView } from './StartView';

export function TrackingPage() {
  const { t } = useTranslation('tracking');
  const { openHelp } = useAppNavigation();
  const { tripId } = useParams<'Tracking'>();
  const status = useRecordingStatus();
  const trips = useTrips().filter(takesRecordings);
  const suggestedTripId = obviousTrip(trips, tripId)?.id;
  const { isBusy, problem, start, resume } = useSwitchOn(suggestedTripId);

  const notices = (
    <>
      {problem && (
        <StartProblemNotice
          problem={problem}
          onSettingsHelp={() => openHelp('recording-and-battery')}
        />
      )}
      {!problem && !fixSource.runsInBackground && (
        <Notice message={t('onlyWhileOpen')} testID="tracking-foreground" />
      )}
    </>
  );

  return status ? (
    <RecordingView
      status={status}
      notices={notices}
      isResuming={isBusy}
      onResume={resume}
    />
  ) : (
    <StartView
      trips={trips}
      suggestedTripId={suggestedTripId}
      notices={notices}
      isStarting={isBusy}
      onStart={start}
    />
  );
}

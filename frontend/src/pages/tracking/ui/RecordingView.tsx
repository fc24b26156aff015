import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  RecordingScreen,
  SaveRecordingScreen,
  takesTracks,
  useAttempt,
  useDestination,
  useShowSavedTrack,
} from '@/features/routes';
import { useTrip, useTrips } from '@/logbook';
import {
  recorder,
  type RecordingStatus,
  useRecordingFigures,
} from '@/logbook/recorder';
import { PageHeader } from '@/shared/navigation/PageHeader';
import {
  useAppNavigation,
  useParams,
} from '@/shared/navigation/useAppNavigation';
import { Confirmation } from '@/shared/ui/Confirmation';
import { IconButton } from '@/shared/ui/IconButton';
import { Notice } from '@/shared/ui/Notice';
import { showToast } from '@/shared/ui/toast';

interface RecordingViewProps {
  status: RecordingStatus;
  notices: ReactNode;
  isResuming: boolean;
  onResume: () => void;
}

export function RecordingView({
  status,
  notices,
  ...resuming
}: RecordingViewProps) {
  const { t } = useTranslation(['tracking', 'editor']);
  const { setParams, close } = useAppNavigation();
  const { tripId } = status;
  const trip = useTrip(tripId);
  const figures = useRecordingFigures();
  const destination = useDestination(
    useTrips().filter(takesTracks),
    tripId,
    figures
  );
  const attempt = useAttempt();
  const showSaved = useShowSavedTrack();
  const [step, setStep] = useState<'saving' | 'discarding'>();

  // The shell covers a screen whose parameter names a locked trip.
  const isNamed = useParams<'Tracking'>().tripId === tripId;
  useEffect(() => {
    if (!isNamed) setParams({ tripId });
  }, [isNamed, setParams, tripId]);

  if (!figures) return null;

  const isEmpty = figures.pointCount === 0;
  const tripGone = !(trip && takesTracks(trip)) && (
    <Notice
      tone="attention"
      message={t('tripGone')}
      testID="tracking-trip-gone"
    />
  );
  const reportFailure = () => showToast(t('editor:failure.storage'));

  function save() {
    const chosen = destination.submit();
    if (!chosen) return;
    void attempt.run(async () => {
      await recorder.save(chosen);
      showSaved(chosen, t('saved'));
    });
  }

  function discard() {
    setStep(undefined);
    recorder.discard().then(close, reportFailure);
  }

  if (step === 'saving') {
    return (
      <SaveRecordingScreen
        notices={!attempt.isBusy && tripGone}
        figures={figures}
        destination={destination}
        attempt={attempt}
        onBack={() => setStep(undefined)}
        onSave={save}
      />
    );
  }

  const discardButton = (
    <IconButton
      icon="trash-can-outline"
      label={t('discard.action')}
      onPress={() => setStep('discarding')}
      testID="tracking-discard"
    />
  );
  return (
    <>
      <RecordingScreen
        {...resuming}
        header={
          <PageHeader
            title={trip?.title ?? t('title')}
            actions={discardButton}
          />
        }
        notices={
          <>
            {tripGone}
            {notices}
          </>
        }
        status={status}
        figures={figures}
        onPause={() => recorder.pause().catch(reportFailure)}
        onStop={() => setStep(isEmpty ? 'discarding' : 'saving')}
      />
      <Confirmation
        open={step === 'discarding'}
        title={t('discard.question')}
        message={t(isEmpty ? 'discard.empty' : 'discard.consequence')}
        actions={[
          { label: t('discard.action'), danger: true, onPress: discard },
        ]}
        onClose={() => setStep(undefined)}
        testID="tracking-discarding"
      />
    </>
  );
}

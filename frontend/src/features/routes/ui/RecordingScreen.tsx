import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RecordingFigures, RecordingStatus } from '@/logbook/recorder';
import { MapView } from '@/shared/map';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';

import { RecordingStats } from './RecordingStats';
import { SignalNotice } from './SignalNotice';

interface RecordingScreenProps {
  header: ReactNode;
  notices: ReactNode;
  status: RecordingStatus;
  figures: RecordingFigures;
  isResuming: boolean;
  onPause: () => void;
  onResume: () => void;
  onStop: () => void;
}

export function RecordingScreen({
  header,
  notices,
  status,
  figures,
  isResuming,
  onPause,
  onResume,
  onStop,
}: RecordingScreenProps) {
  const { t } = useTranslation('tracking');
  const { isPaused, wasInterrupted, isBehind } = status;
  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="outline"
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'resume' : 'pause')}
        busy={isPaused && isResuming}
        onPress={isPaused ? onResume : onPause}
        className="grow"
        testID={isPaused ? 'tracking-resume' : 'tracking-pause'}
      />
      <Button
        icon="stop"
        label={t('stop')}
        onPress={onStop}
        className="max-w-full grow"
        testID="tracking-stop"
      />
    </View>
  );
  return (
    <ScreenFrame scroll header={header} footer={footer} testID="tracking-live">
      {isBehind && (
        <Notice tone="danger" message={t('behind')} testID="tracking-behind" />
      )}
      {wasInterrupted && (
        <Notice
          tone="attention"
          message={t('interrupted')}
          testID="tracking-interrupted"
        />
      )}
      {notices}
      {!isPaused && <SignalNotice newestFix={figures.newestFix} />}
      <RecordingStats figures={figures} />
      <MapView
        lines={figures.lines}
        pins={
          figures.tip && [
            { ...figures.tip, id: 'tip', title: t('latestPosition') },
          ]
        }
        className="min-h-60 grow rounded-card"
        testID="tracking-map"
      />
    </ScreenFrame>
  );
}

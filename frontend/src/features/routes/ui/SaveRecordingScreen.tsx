import { useTranslation } from 'react-i18next';

import type { RecordingFigures } from '@/logbook/recorder';
import { HelpButton } from '@/shared/navigation/HelpButton';
import { Header } from '@/shared/ui/Header';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import type { ReactNode } from 'react';

import type { Attempt } from '../model/useAttempt';
import type { Destination } from '../model/useDestination';
import { RecordingStats } from './RecordingStats';
import { SaveFooter } from './SaveFooter';
import { StageFields } from './StageFields';
import { TripFields } from './TripFields';

interface SaveRecordingScreenProps {
  notices: ReactNode;
  figures: RecordingFigures;
  destination: Destination;
  attempt: Attempt;
  onBack: () => void;
  onSave: () => void;
}

export function SaveRecordingScreen({
  notices,
  figures,
  destination,
  attempt,
  onBack,
  onSave,
}: SaveRecordingScreenProps) {
  const { t } = useTranslation(['tracking', 'common']);
  return (
    <ScreenFrame
      scroll
      header={
        <Header
          title={t('saveTitle')}
          onBack={onBack}
          actions={<HelpButton />}
          testID="tracking-saving"
        />
      }
      footer={
        <SaveFooter
          label={t('common:save')}
          attempt={attempt}
          onSave={onSave}
          testID="tracking"
        />
      }
    >
      {notices}
      <RecordingStats figures={figures} />
      <TripFields destination={destination} testID="tracking" />
      <StageFields destination={destination} testID="tracking" />
    </ScreenFrame>
  );
}

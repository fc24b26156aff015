import { MAX_ACCURACY_M } from '@camper/domain/gps';
import { useTranslation } from 'react-i18next';

import type { RecordingFigures } from '@/logbook/recorder';
import { useFormat } from '@/shared/i18n';
import { Notice } from '@/shared/ui/Notice';

import { useNow } from '../model/useNow';

const SILENCE_MS = 60_000;

interface SignalNoticeProps {
  newestFix: RecordingFigures['newestFix'];
}

/** Says why a running recording's line does not grow. */
export function SignalNotice({ newestFix }: SignalNoticeProps) {
  const { t } = useTranslation('tracking');
  const format = useFormat();
  const now = useNow();

  function describe() {
    if (!newestFix) return t('signal.none');
    const { receivedAt, accuracyM = 0 } = newestFix;
    if (now - receivedAt > SILENCE_MS) {
      return t('signal.lost', { time: format.timeOfInstant(receivedAt) });
    }
    return accuracyM > MAX_ACCURACY_M ? t('signal.weak') : undefined;
  }

  const message = describe();
  if (!message) return null;
  return (
    <Notice
      tone={newestFix ? 'attention' : 'neutral'}
      icon="crosshairs-question"
      message={message}
      testID="tracking-signal"
    />
  );
}

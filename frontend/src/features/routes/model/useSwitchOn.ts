import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { recorder, type TripChoice } from '@/logbook/recorder';
import {
  type LocationAccess,
  type RecordingNotice,
  requestLocationAccess,
} from '@/shared/location';

export type StartProblem = Exclude<LocationAccess, 'granted'> | 'failed';

// Not a route parameter, since a link must never switch the GPS on.
let isStartRequested = false;

/** Makes the tracking page start recording as it opens, if the trip is beyond doubt. */
export function requestStart(): void {
  isStartRequested = true;
}

async function withAccess(
  go: () => Promise<void>
): Promise<StartProblem | undefined> {
  try {
    const access = await requestLocationAccess();
    if (access !== 'granted') return access;
    await go();
    return undefined;
  } catch {
    return 'failed';
  }
}

/** Starts and resumes, once the position is allowed and precise. A requested start is for `tripId`. */
export function useSwitchOn(tripId: string | undefined) {
  const { t } = useTranslation('tracking');
  const [isBusy, setBusy] = useState(isStartRequested);
  const [problem, setProblem] = useState<StartProblem>();

  const notice: RecordingNotice = {
    title: t('notification.title'),
    body: t('notification.body'),
    channelName: t('notification.channel'),
  };

  function finish(outcome: StartProblem | undefined) {
    setProblem(outcome);
    setBusy(false);
  }

  function switchOn(go: () => Promise<void>) {
    setBusy(true);
    void withAccess(go).then(finish);
  }

  const startIfRequested = useEffectEvent(() => {
    if (!isStartRequested) return;
    isStartRequested = false;
    void withAccess(async () => {
      if (tripId) await recorder.start({ tripId }, notice);
    }).then(finish);
  });
  useEffect(() => startIfRequested(), []);

  return {
    isBusy,
    problem,
    start: (trip: TripChoice) => switchOn(() => recorder.start(trip, notice)),
    resume: () => switchOn(() => recorder.resume(notice)),
  };
}

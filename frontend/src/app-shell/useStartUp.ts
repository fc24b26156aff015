import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { logbook, NewerFormatError } from '@/logbook';
import { prepareOfflineStart } from '@/shared/device/offlineStart';
import { startI18n } from '@/shared/i18n';
import { loadPreferences } from '@/shared/storage/preferences';

import { startLock } from './services/startLock';
import { startRecorder } from './services/startRecorder';
import { startReminders } from './services/startReminders';
import { startSync } from './services/startSync';

type StartUpState = 'starting' | 'ready' | 'newerFormat' | 'unreadable';

async function openStorage(): Promise<StartUpState> {
  const results = await Promise.allSettled([loadPreferences(), logbook.open()]);
  const failure = results.find((result) => result.status === 'rejected');
  if (!failure) return 'ready';
  return failure.reason instanceof NewerFormatError
    ? 'newerFormat'
    : 'unreadable';
}

/** Opens the logbook and runs the services for as long as `isActive` holds. */
export function useStartUp(isActive: boolean) {
  const [state, setState] = useState<StartUpState>('starting');
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!isActive) return;
    let stops: (() => void)[] | undefined = [];
    void openStorage().then((outcome) => {
      if (!stops) return;
      const services =
        outcome === 'ready'
          ? [startLock, startRecorder, startSync, startReminders]
          : [];
      stops = [startI18n, ...services].map((start) => start());
      setState(outcome);
      void hideAsync();
      prepareOfflineStart();
    });
    return () => {
      stops?.forEach((stop) => stop());
      stops = undefined;
    };
  }, [isActive, attempt]);

  return { state, retry: () => setAttempt(attempt + 1) };
}

import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { whileSystemScreenIsOpen } from '@/shared/device/systemScreen';

/** Asks once, and looks again when the user comes back from the phone's settings. */
export function useCameraAccess(): 'asking' | 'granted' | 'denied' {
  const [granted, setGranted] = useState<boolean>();
  useEffect(() => {
    whileSystemScreenIsOpen(Camera.requestCameraPermissionsAsync).then(
      (answer) => setGranted(answer.granted),
      () => setGranted(false)
    );
  }, []);

  useEffect(() => {
    if (granted !== false) return;
    const returning = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      Camera.getCameraPermissionsAsync().then(
        (answer) => setGranted(answer.granted),
        () => {}
      );
    });
    return () => returning.remove();
  }, [granted]);

  if (granted === undefined) return 'asking';
  return granted ? 'granted' : 'denied';
}

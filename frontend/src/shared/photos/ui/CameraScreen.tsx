import { CameraView, type CameraType } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openAppSettings } from '@/shared/device/appSettings';
import { IconButton } from '@/shared/ui/IconButton';
import { Notice } from '@/shared/ui/Notice';
import { Touchable } from '@/shared/ui/Touchable';

import type { PickedImage } from '../import/pickedImage';
import { temporaryFile } from '../import/temporaryFile';
import { DarkScreen } from './DarkScreen';
import { useCameraAccess } from './useCameraAccess';

const WARM_UP = { tries: 20, pauseMs: 100 };

/** A browser reports the camera as ready a moment before its first frame arrives. */
async function takePicture(camera: CameraView) {
  for (let tries = 1; ; tries++) {
    try {
      return await camera.takePictureAsync();
    } catch (error) {
      const { code } = error as { code?: string };
      if (code !== 'ERR_CAMERA_NOT_READY' || tries === WARM_UP.tries)
        throw error;
      await new Promise((resolve) => setTimeout(resolve, WARM_UP.pauseMs));
    }
  }
}

interface CameraScreenProps {
  onTaken: (image: PickedImage) => void;
  onClose: () => void;
}

export function CameraScreen({ onTaken, onClose }: CameraScreenProps) {
  const { t } = useTranslation(['photos', 'common']);
  const access = useCameraAccess();
  const camera = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>('back');
  const [hasFlash, setHasFlash] = useState(false);
  const [canShoot, setCanShoot] = useState(false);
  const [failure, setFailure] = useState<'unavailable' | 'failed'>();

  async function shoot() {
    setCanShoot(false);
    try {
      const { uri } = await takePicture(camera.current!);
      const takenAt = new Date().toISOString();
      onTaken({ ...temporaryFile(uri), name: t('camera.title'), takenAt });
    } catch {
      setFailure('failed');
      setCanShoot(true);
    }
  }

  return (
    <DarkScreen title={t('camera.title')} onClose={onClose} testID="camera">
      <View className="flex-1 justify-center">
        {access === 'granted' && (
          <CameraView
            ref={camera}
            facing={facing}
            flash={hasFlash ? 'on' : 'off'}
            onCameraReady={() => setCanShoot(true)}
            onMountError={() => setFailure('unavailable')}
            style={{ flex: 1 }}
          />
        )}
        <View className="absolute inset-x-4">
          {access === 'denied' && (
            <Notice
              message={t('camera.denied')}
              action={
                openAppSettings && {
                  label: t('common:openSettings'),
                  onPress: openAppSettings,
                }
              }
              testID="camera-denied"
            />
          )}
          {failure && (
            <Notice
              tone="attention"
              message={t(`camera.${failure}`)}
              onDismiss={() => setFailure(undefined)}
              testID="camera-failure"
            />
          )}
        </View>
      </View>
      {access === 'granted' && (
        <View className="flex-row items-center justify-evenly py-5">
          <IconButton
            icon={hasFlash ? 'flash' : 'flash-off'}
            tone="photoLight"
            label={t(hasFlash ? 'camera.flashOff' : 'camera.flashOn')}
            onPress={() => setHasFlash(!hasFlash)}
          />
          <Touchable
            aria-label={t('takePhoto')}
            disabled={!canShoot}
            onPress={shoot}
            testID="camera-shutter"
            className="h-20 w-20 rounded-full border-4 border-photo-light p-1"
          >
            <View className="flex-1 rounded-full bg-photo-light" />
          </Touchable>
          <IconButton
            icon="camera-flip-outline"
            tone="photoLight"
            label={t('camera.flip')}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </View>
      )}
    </DarkScreen>
  );
}

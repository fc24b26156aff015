import { useTranslation } from 'react-i18next';

import {
  openAppSettings,
  openLocationSettings,
} from '@/shared/device/appSettings';
import { Notice } from '@/shared/ui/Notice';

import type { LocationFailure } from './types';

const settingsFor = {
  denied: openAppSettings,
  approximate: openAppSettings,
  switchedOff: openLocationSettings,
  noFix: undefined,
};

interface LocationProblemProps {
  cause: LocationFailure;
  /** Offered where no setting can help. */
  onRetry?: () => void;
  testID?: string;
}

export function LocationProblem({
  cause,
  onRetry,
  testID,
}: LocationProblemProps) {
  const { t } = useTranslation(['location', 'common']);
  const openSettings = settingsFor[cause];
  const isBrowserDenial = cause === 'denied' && !openAppSettings;
  return (
    <Notice
      tone="attention"
      icon="crosshairs-off"
      message={t(`problem.${isBrowserDenial ? 'deniedInBrowser' : cause}`)}
      action={
        openSettings
          ? { label: t('common:openSettings'), onPress: openSettings }
          : onRetry && { label: t('common:retry'), onPress: onRetry }
      }
      testID={testID}
    />
  );
}

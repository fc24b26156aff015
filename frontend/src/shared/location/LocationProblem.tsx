import { useTranslation } from 'react-i18next';

import { openAppSettings } from '@/shared/device/appSettings';
import { Notice } from '@/shared/ui/Notice';

import type { LocationFailure } from './types';

interface LocationProblemProps {
  cause: LocationFailure;
  /** Offered where the app's settings cannot help. */
  onRetry?: () => void;
  testID?: string;
}

export function LocationProblem({
  cause,
  onRetry,
  testID,
}: LocationProblemProps) {
  const { t } = useTranslation(['location', 'common']);
  const needsSettings = cause === 'denied' || cause === 'approximate';
  const isBrowserDenial = cause === 'denied' && !openAppSettings;
  return (
    <Notice
      tone="attention"
      icon="crosshairs-off"
      message={t(`problem.${isBrowserDenial ? 'deniedInBrowser' : cause}`)}
      action={
        needsSettings && openAppSettings
          ? { label: t('common:openSettings'), onPress: openAppSettings }
          : onRetry && { label: t('common:retry'), onPress: onRetry }
      }
      testID={testID}
    />
  );
}

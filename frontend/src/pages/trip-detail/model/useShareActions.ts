import { useTranslation } from 'react-i18next';

import type { OpenTrip } from '@/logbook';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import type { MenuAction } from '@/shared/ui/ActionSheet';

export function useShareActions({
  id: tripId,
  access,
}: OpenTrip): MenuAction[] {
  const { t } = useTranslation('share');
  const { navigate } = useAppNavigation();
  const open = {
    onPress: () => navigate('Share', { tripId }),
    testID: 'trip-detail-share',
  };

  if (access === 'owner')
    return [
      { ...open, icon: 'account-multiple-plus-outline', label: t('title') },
    ];
  if (access === 'readOnly')
    return [{ ...open, icon: 'content-copy', label: t('copy.menu') }];
  return [
    { ...open, icon: 'account-multiple-outline', label: t('members.title') },
    {
      icon: 'exit-to-app',
      label: t('leave.action'),
      danger: true,
      onPress: () => navigate('Share', { tripId, intent: 'leave' }),
      testID: 'trip-detail-leave',
    },
  ];
}

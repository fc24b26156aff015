import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { QuickAction } from '@/shared/ui/QuickAction';

export function TonightAction() {
  const { t } = useTranslation('accommodationDetail');
  const { navigate } = useAppNavigation();
  return (
    <QuickAction
      icon="weather-night"
      label={t('tonight.here')}
      onPress={() => navigate('AccommodationEditor', { intent: 'tonight' })}
      testID="dashboard-tonight-here"
    />
  );
}

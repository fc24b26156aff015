import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/shared/ui/action';

import { type RouteName, routeTable } from './routeTable';
import { useAppNavigation } from './useAppNavigation';

/** The link from an empty state or an error to its answer; by default, the screen's article. */
export function useHelp(articleId?: string): Action {
  const { t } = useTranslation();
  const { openHelp } = useAppNavigation();
  const { name } = useRoute();
  return {
    label: t('howItWorks'),
    onPress: () => openHelp(articleId ?? routeTable[name as RouteName].article),
  };
}

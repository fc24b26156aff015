import { useTranslation } from 'react-i18next';

import type { OpenTrip } from '@/logbook';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import type { MenuAction } from '@/shared/ui/ActionSheet';

const additions = [
  { name: 'accommodation', icon: 'tent', editor: 'AccommodationEditor' },
  { name: 'stage', icon: 'road-variant', editor: 'StageEditor' },
  { name: 'place', icon: 'map-marker-outline', editor: 'PlaceEditor' },
  { name: 'expense', icon: 'cash', editor: 'ExpenseEditor' },
] as const;

export function useAdditions({ id: tripId, access }: OpenTrip): MenuAction[] {
  const { t } = useTranslation('trips');
  const { navigate } = useAppNavigation();
  if (access === 'readOnly') return [];
  return additions.map(({ name, icon, editor }) => ({
    icon,
    label: t(`add.${name}`),
    onPress: () => navigate(editor, { tripId }),
    testID: `trip-detail-add-${name}`,
  }));
}

import { useTranslation } from 'react-i18next';

import type { OpenTrip } from '@/logbook';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import type { MenuAction } from '@/shared/ui/ActionSheet';

const additions = [
  {
    name: 'accommodation',
    icon: 'tent',
    editor: 'AccommodationEditor',
    section: 'accommodations',
  },
  {
    name: 'stage',
    icon: 'road-variant',
    editor: 'StageEditor',
    section: 'stages',
  },
  {
    name: 'place',
    icon: 'map-marker-outline',
    editor: 'PlaceEditor',
    section: 'stages',
  },
  {
    name: 'expense',
    icon: 'cash',
    editor: 'ExpenseEditor',
    section: 'expenses',
  },
] as const;

export function useAdditions({ id: tripId, access }: OpenTrip): MenuAction[] {
  const { t } = useTranslation('trips');
  const { navigate, setParams } = useAppNavigation();
  if (access === 'readOnly') return [];
  return additions.map(({ name, icon, editor, section }) => ({
    icon,
    label: t(`add.${name}`),
    onPress() {
      // So that the new entry is in view after Save.
      setParams({ section });
      navigate(editor, { tripId });
    },
    testID: `trip-detail-add-${name}`,
  }));
}

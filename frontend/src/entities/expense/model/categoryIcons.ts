import type { ExpenseCategory } from '@camper/domain/records';

import type { IconName } from '@/shared/ui/Icon';

export const categoryIcons: Record<ExpenseCategory, IconName> = {
  fuel: 'gas-station-outline',
  lodging: 'tent',
  food: 'silverware-fork-knife',
  tolls: 'boom-gate-outline',
  repairs: 'wrench-outline',
  other: 'cash',
};

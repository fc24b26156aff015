import { useTranslation } from 'react-i18next';

import type { IconName } from '@/shared/ui/Icon';
import { ChipGroup } from '@/shared/ui/ChipGroup';

interface OptionalChipsProps<Value> {
  label: string;
  values: readonly Value[];
  labelOf: (value: Value) => string;
  icon?: IconName;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
  scroll?: boolean;
  testID: string;
}

/** One choice of a filter, or "All". */
export function OptionalChips<Value extends string | number>({
  values,
  labelOf,
  icon,
  value,
  onChange,
  ...group
}: OptionalChipsProps<Value>) {
  const { t } = useTranslation();
  return (
    <ChipGroup
      {...group}
      options={[
        { value: 'all', label: t('all') },
        ...values.map((each) => ({
          value: `${each}`,
          label: labelOf(each),
          icon,
        })),
      ]}
      value={`${value ?? 'all'}`}
      onChange={(chosen) =>
        onChange(values.find((each) => `${each}` === chosen))
      }
    />
  );
}

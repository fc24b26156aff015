import { positionOf } from '@camper/domain/geo';
import type { Accommodation } from '@camper/domain/records';
import {
  type ComponentType,
  type ReactElement,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapView } from '@/shared/map';
import { useBottomClearance } from '@/shared/ui/clearance';
import { Text } from '@/shared/ui/Text';

import type { EntryProps } from './SelectionList';

interface SelectionMapProps {
  selected: readonly Accommodation[];
  header: ReactElement;
  Entry: ComponentType<EntryProps>;
}

export function SelectionMap({ selected, header, Entry }: SelectionMapProps) {
  const { t } = useTranslation('accommodationList');
  const [chosenId, setChosenId] = useState<string>();
  const chosen = selected.find(({ id }) => id === chosenId);
  const pins = useMemo(
    () =>
      selected.flatMap((accommodation) => {
        const position = positionOf(accommodation);
        return position
          ? { id: accommodation.id, title: accommodation.name, ...position }
          : [];
      }),
    [selected]
  );
  const missing = selected.length - pins.length;
  return (
    <View
      className="flex-1 gap-1 px-4"
      style={{ paddingBottom: useBottomClearance() }}
    >
      {header}
      <MapView
        pins={pins}
        selectedPinId={chosen?.id}
        onPinPress={setChosenId}
        className="flex-1 rounded-card"
        testID="accommodation-list-map"
      />
      {chosen && <Entry withYear accommodation={chosen} />}
      {!chosen && missing > 0 && (
        <Text variant="small" tone="secondary">
          {t('withoutPosition', { count: missing })}
        </Text>
      )}
    </View>
  );
}

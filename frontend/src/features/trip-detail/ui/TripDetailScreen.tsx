import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type TripSection, tripSections } from '@/shared/navigation/routeTable';
import { ActionSheet, type MenuAction } from '@/shared/ui/ActionSheet';
import { Fab } from '@/shared/ui/Fab';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';

interface TripDetailScreenProps {
  header: ReactNode;
  section: TripSection;
  onSectionChange: (section: TripSection) => void;
  /** What can be added to the trip; none for a read-only one. */
  additions: readonly MenuAction[];
  /** The section, which scrolls itself. */
  children: ReactNode;
}

export function TripDetailScreen({
  header,
  section,
  onSectionChange,
  additions,
  children,
}: TripDetailScreenProps) {
  const { t } = useTranslation('trips');
  const [isAdding, setAdding] = useState(false);
  const fab = additions.length > 0 && (
    <Fab
      label={t('add.title')}
      onPress={() => setAdding(true)}
      testID="trip-detail-add"
    />
  );
  return (
    <ScreenFrame header={header} fab={fab} testID="trip-detail">
      <View className="px-4 pb-3">
        <SegmentedControl
          kind="tabs"
          label={t('sections')}
          options={tripSections.map((value) => ({
            value,
            label: t(`section.${value}`),
          }))}
          value={section}
          onChange={onSectionChange}
          testID="trip-detail-section"
        />
      </View>
      {children}
      <ActionSheet
        open={isAdding}
        onClose={() => setAdding(false)}
        title={t('add.title')}
        actions={additions}
      />
    </ScreenFrame>
  );
}

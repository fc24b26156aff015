import type { Accommodation } from '@camper/domain/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useSpreadsheetExport } from '@/features/spreadsheet-export';
import { PageHeader } from '@/shared/navigation/PageHeader';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { ActionSheet, type MenuAction } from '@/shared/ui/ActionSheet';
import { IconButton } from '@/shared/ui/IconButton';

/** Narrower, a fourth button would crowd out the title. */
const WIDTH_FOR_STATISTICS = 380;

interface ListHeaderProps {
  /** What an export would hold; `undefined` while it is still being read. */
  selected?: readonly Accommodation[];
  hasAny: boolean;
  isMap: boolean;
  onToggleMap: () => void;
}

export function ListHeader({
  selected,
  hasAny,
  isMap,
  onToggleMap,
}: ListHeaderProps) {
  const { t } = useTranslation(['accommodationList', 'spreadsheet', 'common']);
  const { navigate } = useAppNavigation();
  const exportSheet = useSpreadsheetExport();
  const isWide = useWindowDimensions().width >= WIDTH_FOR_STATISTICS;
  const [isMenuOpen, setMenuOpen] = useState(false);

  const statistics = {
    icon: 'chart-bar',
    label: t('statistics.title'),
    onPress: () => navigate('AccommodationStatistics'),
  } as const;
  const menu: MenuAction[] = [
    statistics,
    {
      icon: 'table-arrow-down',
      label: t('import'),
      onPress: () => navigate('AccommodationImport'),
      testID: 'accommodation-list-import',
    },
    {
      icon: 'table-arrow-up',
      label: t('spreadsheet:export.action'),
      subtitle: selected && t('count', { count: selected.length }),
      disabled: !selected?.length,
      onPress: () => exportSheet(selected ?? []),
      testID: 'accommodation-list-export',
    },
  ];
  const views = hasAny && (
    <>
      <IconButton
        icon={isMap ? 'format-list-bulleted' : 'map-outline'}
        label={isMap ? t('showList') : t('showMap')}
        onPress={onToggleMap}
        testID="accommodation-list-view"
      />
      {isWide && (
        <IconButton {...statistics} testID="accommodation-list-statistics" />
      )}
    </>
  );

  return (
    <>
      <PageHeader
        title={t('common:tab.Accommodations')}
        actions={views}
        last={
          <IconButton
            icon="dots-vertical"
            label={t('common:more')}
            onPress={() => setMenuOpen(true)}
            testID="accommodation-list-menu"
          />
        }
      />
      <ActionSheet
        open={isMenuOpen}
        onClose={() => setMenuOpen(false)}
        title={t('common:tab.Accommodations')}
        actions={menu}
      />
    </>
  );
}

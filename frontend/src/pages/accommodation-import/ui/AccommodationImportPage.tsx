import { useTranslation } from 'react-i18next';

import {
  PickScreen,
  type ReadSheet,
  ReviewScreen,
  usePickedSheet,
  useReview,
} from '@/features/spreadsheet-import';
import { PageHeader } from '@/shared/navigation/PageHeader';
import { stackRoutes } from '@/shared/navigation/routeTable';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { showToast } from '@/shared/ui/toast';

export function AccommodationImportPage() {
  const { t } = useTranslation('spreadsheet');
  const { openHelp } = useAppNavigation();
  const { picked, pick } = usePickedSheet();

  if (picked.state === 'read')
    return <SheetReview key={picked.id} picked={picked} onPickAnother={pick} />;
  return (
    <PickScreen
      header={<PageHeader title={t('title')} />}
      picked={picked}
      onPick={pick}
      onHelp={() => openHelp(stackRoutes.AccommodationImport.article)}
    />
  );
}

interface SheetReviewProps {
  picked: ReadSheet;
  onPickAnother: () => void;
}

function SheetReview({ picked, onPickAnother }: SheetReviewProps) {
  const { t } = useTranslation('spreadsheet');
  const { openTab } = useAppNavigation();
  const review = useReview(picked.sheet, (count) => {
    showToast(t('imported', { count }));
    openTab('Accommodations');
  });
  return (
    <ReviewScreen
      header={<PageHeader title={t('title')} />}
      fileName={picked.fileName}
      review={review}
      onPickAnother={onPickAnother}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { unlockTrip } from '@/features/lock';
import { OtherVersionsScreen } from '@/features/other-versions';
import { sync, useReviews } from '@/logbook/sync';
import { PageHeader } from '@/shared/navigation/PageHeader';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useHelp } from '@/shared/navigation/useHelp';
import { showToast } from '@/shared/ui/toast';

export function OtherVersionsPage() {
  const { t } = useTranslation('sync');
  const { close } = useAppNavigation();
  return (
    <OtherVersionsScreen
      header={<PageHeader title={t('versions.title')} />}
      help={useHelp()}
      reviews={useReviews()}
      onRestore={(id) =>
        sync.restoreVersion(id).then(() => showToast(t('versions.restored')))
      }
      onDismiss={sync.dismissVersion}
      onSaveAgain={(id) =>
        sync.saveAgain(id).then(() => showToast(t('removed.saved')))
      }
      onDiscard={sync.discardRemovedWork}
      onUnlock={unlockTrip}
      onClose={close}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/ui/Notice';

interface DraftNoticeProps {
  title: string;
  onContinue: () => void;
}

export function DraftNotice({ title, onContinue }: DraftNoticeProps) {
  const { t } = useTranslation('dashboard');
  return (
    <Notice
      tone="attention"
      icon="pencil-outline"
      message={title.trim() ? t('draft.named', { title }) : t('draft.unnamed')}
      action={{
        label: t('draft.continue'),
        onPress: onContinue,
        testID: 'dashboard-draft-continue',
      }}
      testID="dashboard-draft"
    />
  );
}

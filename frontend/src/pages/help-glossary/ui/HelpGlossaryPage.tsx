import { useTranslation } from 'react-i18next';

import { glossaryIn, HelpGlossaryScreen } from '@/features/help';
import { useFormat } from '@/shared/i18n';
import { PageHeader } from '@/shared/navigation/PageHeader';

export function HelpGlossaryPage() {
  const { t } = useTranslation('help');
  const { language } = useFormat();
  return (
    <HelpGlossaryScreen
      header={<PageHeader title={t('glossary.title')} />}
      entries={glossaryIn(language)}
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  articlesIn,
  HelpCentreScreen,
  helpNavigation,
  useHelpSearch,
} from '@/features/help';
import { useFormat } from '@/shared/i18n';
import { PageHeader } from '@/shared/navigation/PageHeader';

export function HelpCentrePage() {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [query, setQuery] = useState('');
  return (
    <HelpCentreScreen
      header={<PageHeader title={t('help')} />}
      articles={articlesIn(language)}
      query={query}
      hits={useHelpSearch(language, query)}
      onQueryChange={setQuery}
      onOpenArticle={helpNavigation.openArticle}
      onOpenGlossary={helpNavigation.openGlossary}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import { SearchField } from '@/shared/ui/SearchField';

import type { Article } from '../model/article';
import type { Hit } from '../model/search';
import { HelpContents } from './HelpContents';
import { SearchResults } from './SearchResults';

interface HelpCentreScreenProps {
  articles: Article[];
  query: string;
  hits: Hit[] | undefined;
  header: ReactNode;
  onQueryChange: (query: string) => void;
  onOpenArticle: (articleId: string) => void;
  onOpenGlossary: () => void;
}

export function HelpCentreScreen({
  articles,
  query,
  hits,
  header,
  onQueryChange,
  onOpenArticle,
  onOpenGlossary,
}: HelpCentreScreenProps) {
  const { t } = useTranslation('help');
  return (
    <ScreenFrame
      scroll
      testID="help-centre-screen"
      header={
        <>
          {header}
          <View className="px-4 pb-3">
            <SearchField
              value={query}
              onChangeText={onQueryChange}
              placeholder={t('search.placeholder')}
              testID="help-centre-search"
            />
          </View>
        </>
      }
    >
      {query.trim() === '' ? (
        <HelpContents
          articles={articles}
          onOpenArticle={onOpenArticle}
          onOpenGlossary={onOpenGlossary}
        />
      ) : (
        <SearchResults
          hits={hits}
          onOpenArticle={onOpenArticle}
          onClear={() => onQueryChange('')}
        />
      )}
    </ScreenFrame>
  );
}

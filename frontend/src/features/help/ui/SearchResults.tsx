import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StateView } from '@/shared/ui/StateView';
import { Text } from '@/shared/ui/Text';

import type { GlossaryEntry } from '../model/glossary';
import type { Hit } from '../model/search';
import { HitRow } from './HitRow';
import { LargeEntrySheet } from './LargeEntrySheet';

interface SearchResultsProps {
  /** Undefined while the index is being built. */
  hits: Hit[] | undefined;
  onOpenArticle: (articleId: string) => void;
  onClear: () => void;
}

export function SearchResults({
  hits,
  onOpenArticle,
  onClear,
}: SearchResultsProps) {
  const { t } = useTranslation('help');
  const [shown, setShown] = useState<GlossaryEntry>();
  if (!hits) return <StateView kind="loading" />;
  if (hits.length === 0) {
    return (
      <StateView
        icon="text-search"
        title={t('search.nothing.title')}
        message={t('search.nothing.message')}
        action={{ label: t('search.nothing.action'), onPress: onClear }}
        testID="help-search-empty"
      />
    );
  }
  return (
    <View>
      <Text variant="note" tone="secondary" aria-live="polite">
        {t('search.count', { count: hits.length })}
      </Text>
      {hits.map((hit) => (
        <HitRow
          key={hit.id}
          hit={hit}
          onOpenArticle={onOpenArticle}
          onShowLarge={setShown}
        />
      ))}
      <LargeEntrySheet entry={shown} onClose={() => setShown(undefined)} />
    </View>
  );
}

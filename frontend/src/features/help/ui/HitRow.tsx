import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import type { GlossaryEntry } from '../model/glossary';
import type { Hit } from '../model/search';
import { Answer } from './QuestionFold';
import { RichText } from './RichText';

interface HitRowProps {
  hit: Hit;
  onOpenArticle: (articleId: string) => void;
  onShowLarge: (entry: GlossaryEntry) => void;
}

const icons: Record<Hit['kind'], IconName> = {
  article: 'chevron-right',
  question: 'chevron-down',
  glossary: 'translate',
};

/** An article opens, a question unfolds in place, a glossary entry is shown large. */
export function HitRow({ hit, onOpenArticle, onShowLarge }: HitRowProps) {
  const { t } = useTranslation('help');
  const [isOpen, setOpen] = useState(false);

  function press() {
    if (hit.kind === 'article') onOpenArticle(hit.article.id);
    else if (hit.kind === 'glossary') onShowLarge(hit.entry);
    else setOpen(!isOpen);
  }

  return (
    <View className="border-b border-divider">
      <Touchable
        onPress={press}
        aria-expanded={hit.kind === 'question' ? isOpen : undefined}
        className="flex-row items-center gap-3 py-3"
        testID={`help-search-hit-${hit.id}`}
      >
        <View className="flex-1 gap-0.5">
          <Text variant="small" tone="secondary">
            {t(`search.kind.${hit.kind}`)}
          </Text>
          <RichText spans={hit.title} bold />
          {!isOpen && (
            <RichText
              spans={hit.excerpt}
              variant="note"
              tone="secondary"
              numberOfLines={2}
            />
          )}
        </View>
        <Icon name={isOpen ? 'chevron-up' : icons[hit.kind]} tone="secondary" />
      </Touchable>
      {isOpen && hit.kind === 'question' && (
        <View className="gap-2 pb-3">
          <Answer question={hit.question} onOpenArticle={onOpenArticle} />
        </View>
      )}
    </View>
  );
}

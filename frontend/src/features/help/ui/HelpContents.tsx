import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/shared/ui/Card';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { IconTile } from '@/shared/ui/IconTile';
import { Row } from '@/shared/ui/Row';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import type { Article, Topic } from '../model/article';
import { articlesByTopic } from '../model/library';
import { QuestionFold } from './QuestionFold';

interface HelpContentsProps {
  /** In reading order; the first is the introduction. */
  articles: Article[];
  onOpenArticle: (articleId: string) => void;
  onOpenGlossary: () => void;
}

const sections = ['guides', 'questions'] as const;

const topicIcons: Record<Topic, IconName> = {
  start: 'flag-outline',
  trips: 'map-outline',
  accommodations: 'tent',
  money: 'wallet-outline',
  routes: 'map-marker-path',
  sharing: 'account-multiple-outline',
  app: 'cellphone-cog',
};

export function HelpContents({
  articles,
  onOpenArticle,
  onOpenGlossary,
}: HelpContentsProps) {
  const { t } = useTranslation('help');
  const [section, setSection] = useState<(typeof sections)[number]>('guides');
  const [introduction, ...guides] = articles;
  const isGuides = section === 'guides';
  const listed = isGuides
    ? guides
    : articles.filter(({ questions }) => questions.length > 0);
  return (
    <>
      <Card
        onPress={() => onOpenArticle(introduction.id)}
        testID="help-centre-introduction"
      >
        <Row
          leading={<IconTile icon="rv-truck" size={44} />}
          title={introduction.title}
          subtitle={t('introduction')}
        />
      </Card>
      <Card onPress={onOpenGlossary} testID="help-centre-glossary">
        <Row
          leading={<IconTile icon="translate" size={44} />}
          title={t('glossary.title')}
          subtitle={t('glossary.summary')}
        />
      </Card>
      <SegmentedControl
        kind="tabs"
        label={t('sections.label')}
        options={sections.map((value) => ({
          value,
          label: t(`sections.${value}`),
        }))}
        value={section}
        onChange={setSection}
        testID="help-centre-section"
      />
      {articlesByTopic(listed).map(({ topic, articles: ofTopic }) => (
        <View key={topic}>
          <View className="flex-row items-center gap-2 border-b border-divider py-2">
            <Icon name={topicIcons[topic]} tone="action" />
            <Text variant="heading" heading={2} className="flex-1">
              {t(`topics.${topic}`)}
            </Text>
          </View>
          {isGuides
            ? ofTopic.map(({ id, title }) => (
                <Touchable
                  key={id}
                  onPress={() => onOpenArticle(id)}
                  className="min-h-12 flex-row items-center gap-3 py-2"
                  testID={`help-centre-article-${id}`}
                >
                  <Text className="flex-1">{title}</Text>
                  <Icon name="chevron-right" tone="secondary" />
                </Touchable>
              ))
            : ofTopic
                .flatMap(({ questions }) => questions)
                .map((question) => (
                  <QuestionFold
                    key={question.id}
                    question={question}
                    onOpenArticle={onOpenArticle}
                  />
                ))}
        </View>
      ))}
    </>
  );
}

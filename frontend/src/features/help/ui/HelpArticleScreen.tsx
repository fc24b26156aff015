import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/shared/ui/Button';
import { Header } from '@/shared/ui/Header';
import { IconButton } from '@/shared/ui/IconButton';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import { SectionTitle } from '@/shared/ui/SectionTitle';
import { StateView } from '@/shared/ui/StateView';
import { Text } from '@/shared/ui/Text';

import type { Article } from '../model/article';
import { Blocks } from './Blocks';
import { QuestionFold } from './QuestionFold';

interface HelpArticleScreenProps {
  /** Undefined for an address that names no article. */
  article: Article | undefined;
  onOpenScreen: (article: Article) => void;
  onOpenArticle: (articleId: string) => void;
  onOpenCentre: () => void;
  onBack: () => void;
}

export function HelpArticleScreen({
  article,
  onOpenScreen,
  onOpenArticle,
  onOpenCentre,
  onBack,
}: HelpArticleScreenProps) {
  const { t } = useTranslation(['help', 'common']);
  const header = (
    <Header
      title={t('common:help')}
      onBack={onBack}
      actions={
        <IconButton
          icon="magnify"
          label={t('search.placeholder')}
          onPress={onOpenCentre}
          testID="help-article-search"
        />
      }
    />
  );
  if (!article) {
    return (
      <ScreenFrame scroll header={header}>
        <StateView
          icon="book-open-outline"
          title={t('missing.title')}
          message={t('missing.message')}
          action={{ label: t('allHelp'), onPress: onOpenCentre }}
          testID="help-article-missing"
        />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      scroll
      header={header}
      testID="help-article-screen"
      footer={
        <Button
          label={article.action}
          onPress={() => onOpenScreen(article)}
          testID="help-article-action"
        />
      }
    >
      <View className="gap-1">
        <Text variant="note" tone="secondary">
          {t(`topics.${article.topic}`)}
        </Text>
        <Text variant="title" heading={2} testID="help-article-title">
          {article.title}
        </Text>
      </View>
      <Blocks blocks={article.body} onOpenArticle={onOpenArticle} />
      {article.questions.length > 0 && (
        <View className="border-t border-divider pt-3">
          <SectionTitle title={t('commonQuestions')} />
          {article.questions.map((question) => (
            <QuestionFold
              key={question.id}
              question={question}
              onOpenArticle={onOpenArticle}
              linksToArticle={false}
            />
          ))}
        </View>
      )}
      <Button
        variant="link"
        label={t('allHelp')}
        onPress={onOpenCentre}
        testID="help-article-centre"
      />
    </ScreenFrame>
  );
}

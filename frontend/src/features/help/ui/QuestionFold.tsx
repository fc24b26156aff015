import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/Button';
import { Fold } from '@/shared/ui/Fold';

import type { Question } from '../model/article';
import { Blocks } from './Blocks';

interface AnswerProps {
  question: Question;
  onOpenArticle: (articleId: string) => void;
  /** False on the page of the question's own article. */
  linksToArticle?: boolean;
}

export function Answer({
  question,
  onOpenArticle,
  linksToArticle = true,
}: AnswerProps) {
  const { t } = useTranslation('help');
  return (
    <>
      <Blocks blocks={question.answer} onOpenArticle={onOpenArticle} />
      {linksToArticle && (
        <Button
          compact
          variant="link"
          icon="book-open-outline"
          label={t('readArticle')}
          onPress={() => onOpenArticle(question.articleId)}
          className="self-start"
          testID="help-question-article"
        />
      )}
    </>
  );
}

export function QuestionFold(props: AnswerProps) {
  const { id, title } = props.question;
  return (
    <Fold title={title} testID={`help-question-${id}`}>
      <Answer {...props} />
    </Fold>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/shared/ui/IconButton';
import { Notice } from '@/shared/ui/Notice';
import { Row } from '@/shared/ui/Row';
import { SwitchRow } from '@/shared/ui/SwitchRow';

import type { Review } from '../model/useReview';
import { ColumnsFold } from './ColumnsFold';
import { QuestionTile } from './QuestionTile';

interface ReviewChoicesProps {
  fileName: string;
  review: Review;
  onPickAnother: () => void;
}

/** Everything that the user can decide about an import. */
export function ReviewChoices({
  fileName,
  review,
  onPickAnother,
}: ReviewChoicesProps) {
  const { t } = useTranslation('spreadsheet');
  const { sheet, reading, plan } = review;
  const missing = reading?.missingColumns ?? [];
  return (
    <View className="gap-2">
      <Row
        icon="file-delimited-outline"
        title={fileName}
        subtitle={t('rows', { count: sheet.rows.length })}
        action={
          <IconButton
            icon="file-replace-outline"
            label={t('pick.another')}
            onPress={onPickAnother}
            testID="spreadsheet-import-pick"
          />
        }
      />
      {missing.map((column) => (
        <Notice
          key={column}
          tone="attention"
          message={t(`columns.missing.${column}`)}
          testID={`spreadsheet-import-missing-${column}`}
        />
      ))}
      {reading?.questions.map((question) => (
        <QuestionTile
          key={question.id}
          question={question}
          onAnswer={review.answer}
        />
      ))}
      <ColumnsFold
        sheet={sheet}
        mapping={review.mapping}
        forceOpen={missing.length > 0}
        onChange={review.setColumn}
      />
      {plan && plan.pastCount > 0 && !review.hasOpenQuestions && (
        <SwitchRow
          label={t('paid.label')}
          hint={t('paid.hint', { count: plan.pastCount })}
          value={review.pastIsPaid}
          onChange={review.setPastIsPaid}
          testID="spreadsheet-import-paid"
        />
      )}
      {review.hasLockedTrips && (
        <Notice icon="lock-outline" message={t('lockedTrips')} />
      )}
    </View>
  );
}

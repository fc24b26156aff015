import {
  type DateOrder,
  type Question,
  readDate,
} from '@camper/domain/spreadsheet';
import { useTranslation } from 'react-i18next';

import { CurrencyField } from '@/entities/currency';
import { useFormat } from '@/shared/i18n';
import { Card } from '@/shared/ui/Card';
import { ChipGroup } from '@/shared/ui/ChipGroup';
import { Text } from '@/shared/ui/Text';

import { excerpt } from '../model/excerpt';

interface QuestionTileProps {
  question: Question;
  onAnswer: (id: string, answer: string) => void;
}

export function QuestionTile({ question, onAnswer }: QuestionTileProps) {
  const { t } = useTranslation(['spreadsheet', 'accommodation']);
  const format = useFormat();
  const { id, kind, row, example, options, answer } = question;

  function labelOf(option: string): string {
    switch (kind) {
      case 'dateOrder':
        return format.day(readDate(example)[option as DateOrder] ?? '', {
          year: true,
        });
      case 'decimalMark':
        return example.includes(option)
          ? t('answer.decimals')
          : t('answer.thousands', { amount: example.replace(/\D/, '') });
      case 'priceBasis':
        return t(`accommodation:priceBasis.${option as 'per_night' | 'total'}`);
      case 'nights':
        return t(`answer.${option as 'oneNight' | 'untilNextRow'}`);
      case 'currency':
        return option;
    }
  }

  const title = t(`question.${kind}`, { example: excerpt(example) });
  const testID = `spreadsheet-import-${kind}`;
  const onChange = (option: string) => onAnswer(id, option);
  return (
    <Card>
      <Text bold heading={2}>
        {title}
      </Text>
      <Text variant="note" tone="secondary">
        {t('question.scope', { row: String(row) })}
      </Text>
      <ChipGroup
        label={title}
        options={options.map((value) => ({ value, label: labelOf(value) }))}
        value={answer}
        onChange={onChange}
        testID={testID}
      />
      {kind === 'currency' && (
        <CurrencyField
          value={answer ?? ''}
          onChange={onChange}
          testID={`${testID}-other`}
        />
      )}
    </Card>
  );
}

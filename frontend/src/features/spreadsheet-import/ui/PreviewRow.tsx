import { problem as problemMessage } from '@camper/domain/problems';
import {
  columnLabel,
  type PlannedAccommodation,
  type RowProblem,
} from '@camper/domain/spreadsheet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccommodationLines, kindIcons } from '@/entities/accommodation';
import { useFormat, useProblemText } from '@/shared/i18n';
import { IconTile } from '@/shared/ui/IconTile';
import { Row } from '@/shared/ui/Row';
import { Text } from '@/shared/ui/Text';

import { excerpt } from '../model/excerpt';
import type { PreviewItem, SkippedItem } from '../model/previewLists';

interface PreviewRowProps {
  item: PreviewItem;
}

export function PreviewRow({ item }: PreviewRowProps) {
  if (item.list === 'planned') return <PlannedRow {...item} />;
  if (item.list === 'problems') return <ProblemRow {...item} />;
  return <SkippedRow {...item} />;
}

function PlannedRow(planned: PlannedAccommodation) {
  const { t } = useTranslation('spreadsheet');
  const { language } = useFormat();
  const { accommodation, expenses, tripTitle, isNewTrip, keptInNotes } =
    planned;
  return (
    <View testID="spreadsheet-import-planned" className="flex-row gap-3 py-2">
      <IconTile icon={kindIcons[accommodation.kind]} />
      <View className="flex-1 gap-0.5">
        <AccommodationLines
          accommodation={{ ...accommodation, updatedAt: '' }}
          payments={expenses}
          withYear
        />
        <Text variant="note" tone="secondary">
          {t(isNewTrip ? 'row.newTrip' : 'row.trip', { title: tripTitle })}
        </Text>
        {keptInNotes.length > 0 && (
          <Text variant="small" tone="attention">
            {t('row.keptInNotes', {
              columns: keptInNotes
                .map((column) => columnLabel(column, language))
                .join(', '),
            })}
          </Text>
        )}
      </View>
    </View>
  );
}

function ProblemRow({ row, cause, column, value, limit }: RowProblem) {
  const { t } = useTranslation('spreadsheet');
  const { language } = useFormat();
  const problemText = useProblemText();

  function causeText() {
    switch (cause) {
      case 'required':
      case 'notADay':
      case 'tooManyCells':
      case 'nightsDisagree':
      case 'unknownCurrency':
      case 'currenciesDisagree':
      case 'notYesOrNo':
        return t(`cause.${cause}`);
      default:
        return problemText(problemMessage(cause, limit));
    }
  }

  const place = {
    row: String(row),
    column: column && columnLabel(column, language),
  };
  return (
    <Row
      leading={<IconTile icon="alert-outline" tone="attention" />}
      title={t(column ? 'row.cell' : 'row.number', place)}
      subtitle={excerpt(value)}
      testID="spreadsheet-import-problem"
    >
      <Text variant="note">{causeText()}</Text>
    </Row>
  );
}

function SkippedRow({ row, cause, name }: SkippedItem) {
  const { t } = useTranslation('spreadsheet');
  return (
    <Row
      leading={<IconTile icon="debug-step-over" tone="neutral" />}
      title={t('row.number', { row: String(row) })}
      subtitle={name}
      testID="spreadsheet-import-skipped"
    >
      <Text variant="note">{t(`skipped.${cause}`)}</Text>
    </Row>
  );
}

import {
  type Column,
  columnLabel,
  columns,
  type Mapping,
  type Sheet,
} from '@camper/domain/spreadsheet';
import { matcherFor, searchableText } from '@camper/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n';
import { Badge } from '@/shared/ui/Badge';
import { ChoiceSheet } from '@/shared/ui/ChoiceSheet';
import { Fold } from '@/shared/ui/Fold';
import { Row } from '@/shared/ui/Row';

import { excerpt } from '../model/excerpt';

interface ColumnsFoldProps {
  sheet: Sheet;
  mapping: Mapping;
  forceOpen: boolean;
  onChange: (position: number, column: Column | undefined) => void;
}

const ROWS_FOR_EXAMPLES = 200;

export function ColumnsFold({
  sheet,
  mapping,
  forceOpen,
  onChange,
}: ColumnsFoldProps) {
  const { t } = useTranslation('spreadsheet');
  const { language } = useFormat();
  const [choosing, setChoosing] = useState({ position: 0, open: false });

  const firstRows = sheet.rows.slice(0, ROWS_FOR_EXAMPLES);
  const all = sheet.headings.map((heading, position) => {
    const example = excerpt(
      firstRows.find(({ cells }) => cells[position]?.trim())?.cells[position]
    );
    return {
      position,
      example,
      title: excerpt(heading) || t('columns.unnamed', { number: position + 1 }),
      isBlank: !heading && !example,
    };
  });
  const shown = all.filter(({ isBlank }) => !isBlank);
  const labelOf = (column?: Column) =>
    column ? columnLabel(column, language) : t('columns.ignored');

  return (
    <>
      <Fold
        icon="table-column"
        title={t('columns.title')}
        summary={t('columns.summary', {
          used: mapping.filter(Boolean).length,
          all: shown.length,
        })}
        forceOpen={forceOpen}
        testID="spreadsheet-import-columns"
      >
        {shown.map(({ position, title, example }) => (
          <Row
            key={position}
            title={title}
            subtitle={example}
            trailing={
              <Badge
                label={labelOf(mapping[position])}
                tone={mapping[position] ? 'good' : 'neutral'}
              />
            }
            chevron
            onPress={() => setChoosing({ position, open: true })}
            testID={`spreadsheet-import-column-${position}`}
          />
        ))}
      </Fold>
      <ChoiceSheet<Column | ''>
        open={choosing.open}
        onClose={() => setChoosing({ ...choosing, open: false })}
        title={t('columns.choose', { heading: all[choosing.position].title })}
        options={[undefined, ...columns].map((column) => ({
          value: column ?? '',
          label: labelOf(column),
        }))}
        filter={({ label }, query) => matcherFor(query)(searchableText(label))}
        value={mapping[choosing.position] ?? ''}
        onChange={(column) => onChange(choosing.position, column || undefined)}
        testID="spreadsheet-import-meaning"
      />
    </>
  );
}

import {
  MAX_SHEET_COLUMNS,
  MAX_SHEET_MEGABYTES,
  MAX_SHEET_ROWS,
} from '@camper/domain/spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/Button';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import { StateView } from '@/shared/ui/StateView';

import type { UnreadSheet } from '../model/usePickedSheet';

interface PickScreenProps {
  header: ReactNode;
  picked: UnreadSheet;
  onPick: () => void;
  onHelp: () => void;
}

const limits = {
  megabytes: MAX_SHEET_MEGABYTES,
  rows: MAX_SHEET_ROWS,
  columns: MAX_SHEET_COLUMNS,
};

export function PickScreen({
  header,
  picked,
  onPick,
  onHelp,
}: PickScreenProps) {
  const { t } = useTranslation('spreadsheet');
  const help = { label: t('pick.help'), onPress: onHelp };
  return (
    <ScreenFrame
      scroll
      header={header}
      testID="spreadsheet-import"
      footer={
        <Button
          icon="file-delimited-outline"
          label={t(picked.state === 'refused' ? 'pick.another' : 'pick.action')}
          busy={picked.state === 'reading'}
          onPress={onPick}
          testID="spreadsheet-import-pick"
        />
      }
    >
      {picked.state === 'none' && (
        <StateView
          icon="table-arrow-down"
          title={t('pick.title')}
          message={t('pick.message')}
          secondAction={help}
        />
      )}
      {picked.state === 'reading' && (
        <StateView kind="loading" title={t('reading')} />
      )}
      {picked.state === 'refused' && (
        <StateView
          kind="error"
          title={t(`refusal.${picked.refusal}.title`)}
          message={t(`refusal.${picked.refusal}.message`, limits)}
          secondAction={help}
          testID="spreadsheet-import-refusal"
        />
      )}
    </ScreenFrame>
  );
}

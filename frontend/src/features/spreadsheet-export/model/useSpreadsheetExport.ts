import {
  byCheckIn,
  paymentsByAccommodation,
} from '@camper/domain/accommodations';
import { localDay } from '@camper/domain/days';
import type { Accommodation } from '@camper/domain/records';
import { runInSlices } from '@camper/domain/slices';
import { writeSheet } from '@camper/domain/spreadsheet';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { logbook } from '@/logbook';
import { shareFile } from '@/shared/files';
import { type Language, useFormat } from '@/shared/i18n';
import { showToast } from '@/shared/ui/toast';

/** Nothing where a trip locked meanwhile. */
async function sheetOf(
  selection: readonly Accommodation[],
  language: Language
) {
  const tripIds = [...new Set(selection.map(({ tripId }) => tripId))];
  const payments = paymentsByAccommodation(
    await logbook.read.recordsOfTrips('expense', tripIds)
  );
  const titles = new Map(
    tripIds.map((id) => [id, logbook.read.trip(id)?.title])
  );
  const rows = [...selection].sort(byCheckIn).map((accommodation) => ({
    accommodation,
    tripTitle: titles.get(accommodation.tripId) ?? '',
    payments: payments.get(accommodation.id) ?? [],
  }));
  const text = await runInSlices(writeSheet(rows, language));
  return tripIds.every((id) => logbook.read.trip(id)?.locked === false)
    ? text
    : undefined;
}

/** Hands a selection to the share sheet as CSV. It reports its own failures. */
export function useSpreadsheetExport() {
  const { t } = useTranslation('spreadsheet');
  const { language } = useFormat();
  const isRunning = useRef(false);

  return async (selection: readonly Accommodation[]): Promise<void> => {
    if (selection.length === 0) return showToast(t('export.nothing'));
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      const text = await sheetOf(selection, language);
      if (!text) return showToast(t('export.locked'));
      const title = t('export.fileName', { day: localDay(new Date()) });
      await shareFile({ title, format: 'csv', text });
    } catch {
      showToast(t('export.failed'));
    } finally {
      isRunning.current = false;
    }
  };
}

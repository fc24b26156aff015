import {
  type Answers,
  type Column,
  type ImportPlan,
  planImport,
  readRows,
  remap,
  type Sheet,
} from '@camper/domain/spreadsheet';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type Change,
  CommitRefusal,
  isOpenTrip,
  logbook,
  mayChange,
  put,
  useAllRecords,
  useTrips,
} from '@/logbook';
import { newId } from '@/shared/device/newId';
import { useToday } from '@/shared/device/useToday';
import { useFormat } from '@/shared/i18n';
import cldr from '@/shared/i18n/generated/cldr.json';

import { useWork } from './useWork';

const countryNames = Object.values(cldr.names).flatMap(({ countries }) =>
  Object.entries(countries)
);

function changesOf({ newTrips, planned }: ImportPlan): Change[] {
  return [
    ...newTrips.map((trip) => put('trip', trip)),
    ...planned.flatMap(({ accommodation, expenses }) => [
      put('accommodation', accommodation),
      ...expenses.map((expense) => put('expense', expense)),
    ]),
  ];
}

/** What importing a sheet would add, kept in step with the user's choices and the logbook. */
export function useReview(sheet: Sheet, onImported: (count: number) => void) {
  const { t } = useTranslation('spreadsheet');
  const usualCurrency = useFormat().defaultCurrency;
  const today = useToday();
  const listings = useTrips();
  const existing = useAllRecords('accommodation');
  const [mapping, setMapping] = useState(sheet.mapping);
  const [answers, setAnswers] = useState<Answers>({});
  const [pastIsPaid, setPastIsPaid] = useState(true);
  const [isSaving, setSaving] = useState(false);
  const [failure, setFailure] = useState<CommitRefusal['reason'] | 'storage'>();

  const rows = useWork(
    useCallback(
      () => readRows(sheet, { mapping, answers, countryNames, usualCurrency }),
      [sheet, mapping, answers, usualCurrency]
    )
  );
  const reading = rows.result;
  const canPlan = rows.isCurrent && existing.complete && !isSaving;
  const planning = useWork(
    useMemo(() => {
      if (!reading || !canPlan) return undefined;
      return () =>
        planImport(reading.entries, {
          trips: listings
            .filter(isOpenTrip)
            .filter(({ access }) => mayChange(access, 'accommodation'))
            .map(({ trip }) => trip),
          accommodations: existing.records,
          titleForYear: (year) => t('tripOfYear', { year: String(year) }),
          today,
          pastIsPaid,
          newId,
        });
    }, [reading, canPlan, listings, existing.records, today, pastIsPaid, t])
  );
  const plan = planning.result;
  const hasOpenQuestions = reading?.questions.some(({ answer }) => !answer);

  async function confirm() {
    if (!plan) return;
    setSaving(true);
    setFailure(undefined);
    try {
      await logbook.commit(changesOf(plan));
      onImported(plan.planned.length);
    } catch (error) {
      setFailure(error instanceof CommitRefusal ? error.reason : 'storage');
      setSaving(false);
    }
  }

  return {
    sheet,
    mapping,
    reading,
    plan,
    pastIsPaid,
    failure,
    isSaving,
    hasOpenQuestions,
    hasLockedTrips: existing.lockedTrips > 0,
    isWorking: !planning.isCurrent && !isSaving,
    progress: rows.isCurrent
      ? 0.8 + planning.progress * 0.2
      : rows.progress * 0.8,
    setColumn: (position: number, column: Column | undefined) =>
      setMapping(remap(mapping, position, column)),
    answer: (id: string, answer: string) =>
      setAnswers({ ...answers, [id]: answer }),
    setPastIsPaid,
    confirm,
  };
}

export type Review = ReturnType<typeof useReview>;

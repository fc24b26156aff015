import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/shared/ui/Button';
import { ChipGroup } from '@/shared/ui/ChipGroup';
import { LongList } from '@/shared/ui/LongList';
import { Notice } from '@/shared/ui/Notice';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import { SectionTitle } from '@/shared/ui/SectionTitle';
import { Text } from '@/shared/ui/Text';

import { type ListName, listNames, previewLists } from '../model/previewLists';
import type { Review } from '../model/useReview';
import { PreviewRow } from './PreviewRow';
import { ReviewChoices } from './ReviewChoices';

interface ReviewScreenProps {
  header: ReactNode;
  fileName: string;
  review: Review;
  onPickAnother: () => void;
}

export function ReviewScreen({ header, ...choices }: ReviewScreenProps) {
  const { t } = useTranslation(['spreadsheet', 'editor']);
  const { review } = choices;
  const { reading, plan, hasOpenQuestions, failure } = review;
  const [chosen, choose] = useState<ListName>('planned');

  // Until all is answered a preview would show only some of the rows.
  const lists = useMemo(
    () => previewLists(reading, hasOpenQuestions ? undefined : plan),
    [reading, plan, hasOpenQuestions]
  );
  const filled = listNames.filter((name) => lists[name].length > 0);
  const shown = filled.includes(chosen) ? chosen : filled[0];
  const count = lists.planned.length;
  const newTrips = plan?.newTrips.length ?? 0;

  function confirmLabel() {
    if (count > 0) return t('confirm.action', { count });
    if (!plan) return t('reading');
    if (reading?.missingColumns.length) return t('confirm.assignFirst');
    return t(hasOpenQuestions ? 'confirm.answerFirst' : 'confirm.nothing');
  }

  const footer = (
    <>
      {failure && (
        <Notice
          tone="danger"
          message={t(`editor:failure.${failure}`)}
          testID="spreadsheet-import-failure"
        />
      )}
      {review.isWorking && review.progress > 0 && (
        <ProgressBar progress={review.progress} label={t('reading')} />
      )}
      <Button
        label={confirmLabel()}
        disabled={count === 0 || review.isWorking}
        busy={review.isSaving}
        onPress={review.confirm}
        testID="spreadsheet-import-confirm"
      />
    </>
  );

  const preview = shown && (
    <View className="gap-1">
      <SectionTitle
        title={t('preview')}
        trailing={
          newTrips > 0 && (
            <Text variant="note" tone="secondary">
              {t('newTrips', { count: newTrips })}
            </Text>
          )
        }
      />
      {lists.problems.length > 0 && (
        <Notice
          tone="attention"
          message={t('problemsNotice', { count: lists.problems.length })}
        />
      )}
      <ChipGroup
        label={t('preview')}
        options={filled.map((value) => ({
          value,
          label: t(`list.${value}`, { number: lists[value].length }),
        }))}
        value={shown}
        onChange={choose}
        testID="spreadsheet-import-list"
      />
    </View>
  );

  return (
    <ScreenFrame
      header={header}
      footer={footer}
      testID="spreadsheet-import-review"
    >
      <LongList
        data={shown ? lists[shown] : []}
        keyExtractor={({ row }) => String(row)}
        getItemType={({ list }) => list}
        renderItem={({ item }) => <PreviewRow item={item} />}
        ListHeaderComponent={
          <View className="gap-3">
            <ReviewChoices {...choices} />
            {preview}
          </View>
        }
      />
    </ScreenFrame>
  );
}

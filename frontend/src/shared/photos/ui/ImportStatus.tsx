import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { partID } from '@/shared/ui/choice';
import { Notice } from '@/shared/ui/Notice';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';

import type { ImportProblem, ImportProgress } from '../import/usePhotoImport';

const PROBLEMS_NAMED = 5;

interface ImportStatusProps {
  progress?: ImportProgress;
  problems: ImportProblem[];
  max: number;
  onDismiss: () => void;
  testID?: string;
}

export function ImportStatus({
  progress,
  problems,
  max,
  onDismiss,
  testID,
}: ImportStatusProps) {
  const { t } = useTranslation('photos');
  const sentences = problems
    .slice(0, PROBLEMS_NAMED)
    .map(({ cause, name }) => t(`problem.${cause}`, { name, max }));
  if (problems.length > PROBLEMS_NAMED) {
    const count = problems.length - PROBLEMS_NAMED;
    sentences.push(t('problem.more', { count }));
  }
  const adding =
    progress &&
    t('adding', { number: progress.done + 1, total: progress.total });
  return (
    <>
      {progress && adding && (
        <View className="gap-1" testID={partID(testID, 'progress')}>
          <ProgressBar
            progress={progress.done / progress.total}
            label={adding}
          />
          <Text variant="note" tone="secondary">
            {adding}
          </Text>
        </View>
      )}
      {problems.length > 0 && (
        <Notice
          tone="attention"
          message={sentences.join('\n')}
          onDismiss={onDismiss}
          testID={partID(testID, 'problems')}
        />
      )}
    </>
  );
}

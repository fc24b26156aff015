import { MAX_GPX_MEGABYTES, MAX_GPX_POINTS } from '@camper/domain/gpx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Action } from '@/shared/ui/action';
import { Button } from '@/shared/ui/Button';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import { StateView } from '@/shared/ui/StateView';

import type { GpxFileState } from '../model/useGpxFile';

const LIMITS = { megabytes: MAX_GPX_MEGABYTES, points: MAX_GPX_POINTS };

interface GpxPickScreenProps {
  header: ReactNode;
  state: Exclude<GpxFileState, { step: 'read' }>;
  help: Action;
  onPick: () => void;
  onCancel: () => void;
}

export function GpxPickScreen({
  header,
  state,
  help,
  onPick,
  onCancel,
}: GpxPickScreenProps) {
  const { t } = useTranslation(['gpx', 'common']);
  const footer =
    state.step === 'reading' ? (
      <View className="gap-3">
        <ProgressBar
          progress={state.progress}
          label={t('reading')}
          testID="gpx-import-progress"
        />
        <Button
          variant="outline"
          label={t('common:cancel')}
          onPress={onCancel}
          testID="gpx-import-cancel"
        />
      </View>
    ) : (
      <Button
        label={t(state.step === 'idle' ? 'pick' : 'pickAnother')}
        onPress={onPick}
        testID="gpx-import-pick"
      />
    );
  const isOverLimit =
    state.step === 'refused' &&
    (state.refusal === 'tooLarge' || state.refusal === 'tooManyPoints');
  return (
    <ScreenFrame scroll header={header} footer={footer} testID="gpx-import">
      {state.step === 'idle' && (
        <StateView
          icon="file-import-outline"
          title={t('intro.title')}
          message={t('intro.message', LIMITS)}
          secondAction={help}
        />
      )}
      {state.step === 'reading' && (
        <StateView kind="loading" title={t('reading')} />
      )}
      {state.step === 'refused' && (
        <StateView
          kind="error"
          title={t(isOverLimit ? 'overLimit' : 'unreadable')}
          message={t(`refusal.${state.refusal}`, LIMITS)}
          secondAction={help}
          testID="gpx-import-refusal"
        />
      )}
    </ScreenFrame>
  );
}

import type { Track } from '@camper/domain/records';
import { useTranslation } from 'react-i18next';

import { EditorFrame, FormDay, FormPhotos, FormText } from '@/shared/form';

import type { StageForm } from '../model/stageForm';
import { DistanceFields } from './DistanceFields';

interface StageEditorScreenProps {
  editor: StageForm;
  tracks: readonly Track[];
  /** Absent for a new stage. */
  onDelete?: () => void;
}

export function StageEditorScreen({
  editor,
  tracks,
  onDelete,
}: StageEditorScreenProps) {
  const { t } = useTranslation('stages');
  const { control } = editor.form;
  return (
    <EditorFrame
      title={t(onDelete ? 'edit' : 'new')}
      editor={editor}
      deletion={
        onDelete && {
          label: t('delete.action'),
          question: t('delete.question'),
          consequence: t('delete.consequence'),
          onConfirm: onDelete,
        }
      }
      testID="stage-editor"
    >
      <FormDay
        control={control}
        name="date"
        label={t('field.date')}
        testID="stage-editor-date"
      />
      <FormText
        control={control}
        name="fromName"
        label={t('field.from')}
        testID="stage-editor-from"
      />
      <FormText
        control={control}
        name="toName"
        label={t('field.to')}
        testID="stage-editor-to"
      />
      <DistanceFields form={editor.form} tracks={tracks} />
      <FormText
        multiline
        control={control}
        name="notes"
        label={t('field.notes')}
        testID="stage-editor-notes"
      />
      <FormPhotos control={control} name="photos" label={t('field.photos')} />
    </EditorFrame>
  );
}

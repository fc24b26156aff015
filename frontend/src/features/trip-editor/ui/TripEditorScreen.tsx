import type { Vehicle } from '@camper/domain/records';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  EditorFrame,
  FormChoice,
  FormDay,
  FormPhotos,
  FormText,
} from '@/shared/form';

import type { TripForm } from '../model/tripForm';

interface TripEditorScreenProps {
  editor: TripForm;
  isNew: boolean;
  vehicles: readonly Vehicle[];
  protection: ReactNode;
}

export function TripEditorScreen({
  editor,
  isNew,
  vehicles,
  protection,
}: TripEditorScreenProps) {
  const { t } = useTranslation('trips');
  const { control } = editor.form;
  const startDate = useWatch({ control, name: 'startDate' });
  return (
    <EditorFrame
      title={isNew ? t('new') : t('edit')}
      editor={editor}
      testID="trip-editor"
    >
      <FormText
        control={control}
        name="title"
        label={t('field.title')}
        testID="trip-editor-title"
      />
      <FormDay
        clearable
        control={control}
        name="startDate"
        label={t('field.startDate')}
        testID="trip-editor-start"
      />
      <FormDay
        clearable
        control={control}
        name="endDate"
        label={t('field.endDate')}
        startAt={startDate || undefined}
        testID="trip-editor-end"
      />
      {vehicles.length > 0 && (
        <FormChoice
          control={control}
          name="vehicleId"
          label={t('field.vehicle')}
          noneLabel={t('field.noVehicle')}
          placeholder={t('field.noVehicle')}
          options={vehicles.map(({ id, name }) => ({ value: id, label: name }))}
          testID="trip-editor-vehicle"
        />
      )}
      <FormPhotos
        label={t('field.cover')}
        control={control}
        name="photos"
        max={1}
      />

      <FormText
        multiline
        control={control}
        name="notes"
        label={t('field.notes')}
        testID="trip-editor-notes"
      />
      {protection}
    </EditorFrame>
  );
}

import type { Position } from '@camper/domain/geo';
import { placeKinds } from '@camper/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { placeIcons } from '@/entities/place';
import {
  EditorFrame,
  FormChips,
  FormDay,
  FormPhotos,
  FormText,
  FormTime,
  useField,
} from '@/shared/form';
import { PositionField, readPosition } from '@/shared/map';

import type { PlaceForm, PlaceValues } from '../model/placeForm';

interface PlaceEditorScreenProps {
  editor: PlaceForm;
  /** Where the map starts while there is no pin. */
  near?: Position;
  nearbySearch: (position: Position | undefined) => ReactNode;
  /** Absent for a new place. */
  onDelete?: () => void;
}

export function PlaceEditorScreen({
  editor,
  near,
  nearbySearch,
  onDelete,
}: PlaceEditorScreenProps) {
  const { t } = useTranslation('places');
  const { control } = editor.form;
  const position = useField<PlaceValues, string>({ control, name: 'position' });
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
      testID="place-editor"
    >
      <FormChips
        control={control}
        name="kind"
        label={t('field.kind')}
        options={placeKinds.map((value) => ({
          value,
          label: t(`kind.${value}`),
          icon: placeIcons[value],
        }))}
        testID="place-editor-kind"
      />
      <FormText
        control={control}
        name="title"
        label={t('field.title')}
        testID="place-editor-title"
      />
      <View className="flex-row flex-wrap items-start gap-2">
        <FormDay
          control={control}
          name="date"
          label={t('field.date')}
          className="min-w-[156px] flex-1"
          testID="place-editor-date"
        />
        <FormTime
          control={control}
          name="time"
          label={t('field.time')}
          className="min-w-[124px] flex-1"
          testID="place-editor-time"
        />
      </View>
      <PositionField {...position} near={near} testID="place-editor-position">
        {nearbySearch(readPosition(position.value))}
      </PositionField>
      <FormText
        multiline
        control={control}
        name="note"
        label={t('field.note')}
        testID="place-editor-note"
      />
      <FormPhotos control={control} name="photos" label={t('field.photos')} />
    </EditorFrame>
  );
}

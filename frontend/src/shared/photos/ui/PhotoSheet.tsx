import { photoSchema } from '@camper/domain/records';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/shared/ui/Button';
import { partID } from '@/shared/ui/choice';
import { Sheet } from '@/shared/ui/Sheet';
import { TextField } from '@/shared/ui/TextField';
import { Touchable } from '@/shared/ui/Touchable';

import type { PhotoDraft } from '../photoDraft';
import { PhotoImage } from './PhotoImage';

const MAX_CAPTION_LENGTH =
  photoSchema.shape.caption.unwrap().maxLength ?? undefined;

interface PhotoSheetProps {
  photo: PhotoDraft;
  index: number;
  total: number;
  onCaption: (caption: string) => void;
  onMove: (to: number) => void;
  onRemove: () => void;
  onView: () => void;
  onClose: () => void;
  testID?: string;
}

/** All that can be done with one photo, without dragging. */
export function PhotoSheet({
  photo,
  index,
  total,
  onCaption,
  onMove,
  onRemove,
  onView,
  onClose,
  testID,
}: PhotoSheetProps) {
  const { t } = useTranslation(['photos', 'common']);
  const part = (name: string) => partID(testID, name);
  const tool = {
    compact: true,
    variant: 'outline',
    className: 'flex-1',
  } as const;
  return (
    <Sheet
      open
      onClose={onClose}
      title={t('photoOf', { number: index + 1, total })}
      testID={part('sheet')}
      footer={
        <Button
          label={t('common:done')}
          onPress={onClose}
          testID={part('done')}
        />
      }
    >
      <Touchable aria-label={t('view')} onPress={onView} testID={part('view')}>
        <PhotoImage photoId={photo.id} className="h-44 rounded-card" />
      </Touchable>
      <TextField
        label={t('caption')}
        value={photo.caption ?? ''}
        onChangeText={onCaption}
        maxLength={MAX_CAPTION_LENGTH}
        testID={part('caption')}
      />
      {total > 1 && (
        <View className="flex-row gap-2">
          <Button
            {...tool}
            icon="arrow-left"
            label={t('moveEarlier')}
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
            testID={part('earlier')}
          />
          <Button
            {...tool}
            icon="arrow-right"
            label={t('moveLater')}
            disabled={index === total - 1}
            onPress={() => onMove(index + 1)}
            testID={part('later')}
          />
        </View>
      )}
      <View className="flex-row gap-2">
        {total > 1 && (
          <Button
            {...tool}
            icon="star-outline"
            label={t('makeCover')}
            disabled={index === 0}
            onPress={() => onMove(0)}
            testID={part('cover')}
          />
        )}
        <Button
          {...tool}
          variant="danger"
          icon="trash-can-outline"
          label={t('common:remove')}
          onPress={onRemove}
          testID={part('remove')}
        />
      </View>
    </Sheet>
  );
}

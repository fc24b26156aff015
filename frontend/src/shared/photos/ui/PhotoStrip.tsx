import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { Badge } from '@/shared/ui/Badge';
import { partID } from '@/shared/ui/choice';
import { Touchable } from '@/shared/ui/Touchable';

import type { PhotoDraft } from '../photoDraft';
import { PhotoImage } from './PhotoImage';

export const TILE = 72;
const GAP = 8;

interface PhotoStripProps {
  photos: PhotoDraft[];
  onMove: (from: number, to: number) => void;
  onPress: (id: string) => void;
  testID?: string;
}

/** Thumbnails in a row. Holding one picks it up. */
export function PhotoStrip({
  photos,
  onMove,
  onPress,
  testID,
}: PhotoStripProps) {
  const { t } = useTranslation('photos');
  const total = photos.length;
  const list = useRef<FlatList<PhotoDraft>>(null);
  const totalShown = useRef(total);
  function revealNewest() {
    if (total > totalShown.current)
      list.current?.scrollToOffset({ offset: total * (TILE + GAP) });
    totalShown.current = total;
  }
  return (
    <DraggableFlatList
      ref={list}
      horizontal
      data={photos}
      extraData={photos}
      keyExtractor={({ id }) => id}
      onDragEnd={({ from, to }) => onMove(from, to)}
      // Leaves vertical swipes to the form around it.
      activationDistance={12}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={revealNewest}
      containerStyle={{ flexShrink: 1 }}
      renderItem={({ item, drag, isActive }) => {
        const number = photos.findIndex(({ id }) => id === item.id) + 1;
        return (
          <View className={`pr-2 ${isActive ? 'opacity-70' : 'opacity-100'}`}>
            <Touchable
              aria-label={t('editPhoto', { number, total })}
              onPress={() => onPress(item.id)}
              onLongPress={drag}
              delayLongPress={250}
              testID={partID(testID, 'photo')}
            >
              <PhotoImage photoId={item.id} side={TILE} />
            </Touchable>
            {number === 1 && total > 1 && (
              <View
                pointerEvents="none"
                className="absolute bottom-1 items-center"
                style={{ width: TILE }}
              >
                <Badge label={t('cover')} tone="onPhoto" />
              </View>
            )}
          </View>
        );
      }}
    />
  );
}

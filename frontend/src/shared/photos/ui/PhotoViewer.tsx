import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useFormat } from '@/shared/i18n';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';

import type { Dimensions } from '../files/types';
import type { PhotoDraft } from '../photoDraft';
import { DarkScreen } from './DarkScreen';
import { PhotoImage } from './PhotoImage';
import { useViewerGestures } from './useViewerGestures';

export interface PhotoViewerProps {
  /** Drafts or photo records. */
  photos: readonly (Partial<PhotoDraft> & { id: string })[];
  startIndex?: number;
  onClose: () => void;
}

/** Open while it is mounted. */
export function PhotoViewer({
  photos,
  startIndex = 0,
  onClose,
}: PhotoViewerProps) {
  const { t } = useTranslation('photos');
  const format = useFormat();
  const [stage, setStage] = useState<Dimensions>(useWindowDimensions());
  const { index, isZoomed, gesture, turnTo, toggleZoom, rowStyle, zoomStyle } =
    useViewerGestures({ stage, photos, startIndex });
  if (photos.length === 0) return null;

  const { caption, takenAt } = photos[index];
  const title = t('photoOf', { number: index + 1, total: photos.length });
  const nearby = [index - 1, index, index + 1].filter((at) => photos[at]);

  return (
    <DarkScreen
      title={title}
      onClose={onClose}
      testID="photo-viewer"
      action={
        <IconButton
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          tone="photoLight"
          label={t(isZoomed ? 'zoomOut' : 'zoomIn')}
          onPress={toggleZoom}
          testID="photo-viewer-zoom"
        />
      }
    >
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          className="flex-1 overflow-hidden"
          onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
          testID="photo-viewer-stage"
        >
          <Animated.View style={[StyleSheet.absoluteFill, rowStyle]}>
            {nearby.map((at) => (
              <View
                key={photos[at].id}
                aria-hidden={at !== index}
                className="absolute h-full w-full overflow-hidden"
                style={{ left: at * stage.width }}
              >
                <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
                  <PhotoImage
                    photoId={photos[at].id}
                    size="full"
                    fit="contain"
                    label={photos[at].caption || title}
                    testID={at === index ? 'photo-viewer-photo' : undefined}
                  />
                </Animated.View>
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="min-h-20 flex-row items-center gap-2 px-1 py-2">
        {photos.length > 1 && (
          <IconButton
            icon="chevron-left"
            tone="photoLight"
            label={t('previous')}
            disabled={index === 0}
            onPress={() => turnTo(index - 1)}
            testID="photo-viewer-previous"
          />
        )}
        <View className="flex-1 items-center">
          {caption ? (
            <Text tone="photoLight" className="max-w-full text-center">
              {caption}
            </Text>
          ) : null}
          {takenAt ? (
            <Text variant="note" tone="photoLight">
              {format.instant(takenAt)}
            </Text>
          ) : null}
        </View>
        {photos.length > 1 && (
          <IconButton
            icon="chevron-right"
            tone="photoLight"
            label={t('next')}
            disabled={index === photos.length - 1}
            onPress={() => turnTo(index + 1)}
            testID="photo-viewer-next"
          />
        )}
      </View>
    </DarkScreen>
  );
}

import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet } from '@/shared/ui/ActionSheet';
import { partID } from '@/shared/ui/choice';
import { FieldFrame } from '@/shared/ui/FieldFrame';
import { Icon } from '@/shared/ui/Icon';
import { Spinner } from '@/shared/ui/Spinner';
import { Touchable } from '@/shared/ui/Touchable';

import { usePhotoImport } from '../import/usePhotoImport';
import type { PhotoDraft } from '../photoDraft';
import { moved } from '../photoOrder';
import { CameraScreen } from './CameraScreen';
import { ImportStatus } from './ImportStatus';
import { PhotoSheet } from './PhotoSheet';
import { PhotoStrip, TILE } from './PhotoStrip';
import { PhotoViewer } from './PhotoViewer';

const MAX_PHOTOS = 100;

export interface PhotosFieldProps {
  /** The first is the cover. */
  value: PhotoDraft[];
  onChange: (photos: PhotoDraft[]) => void;
  /** With 1, a new photo takes the place of the old one. */
  max?: number;
  /** True while picked photos are still being stored; Save should wait. */
  onBusyChange?: (isBusy: boolean) => void;
  label?: string;
  testID?: string;
}

/** It only ever creates files. Deleting those that end up unused is the editor's job. */
export function PhotosField({
  value,
  onChange,
  max = MAX_PHOTOS,
  onBusyChange,
  label,
  testID = 'photos',
}: PhotosFieldProps) {
  const { t } = useTranslation('photos');
  const [showing, setShowing] = useState<'sources' | 'camera' | 'viewer'>();
  const [editedId, setEditedId] = useState<string>();
  const hide = () => setShowing(undefined);

  // Two photos can arrive between one render and the next.
  const latest = useRef(value);
  useEffect(() => {
    latest.current = value;
  }, [value]);
  function change(photos: PhotoDraft[]) {
    latest.current = photos;
    onChange(photos);
  }
  const move = (from: number, to: number) =>
    change(moved(latest.current, from, to));

  const replaces = max === 1;
  const room = replaces ? 1 : Math.max(0, max - value.length);
  const { progress, problems, add, addFromGallery, dismiss } = usePhotoImport(
    room,
    (photo) => change(replaces ? [photo] : [...latest.current, photo])
  );
  const isBusy = progress !== undefined;
  useEffect(() => onBusyChange?.(isBusy), [isBusy, onBusyChange]);

  const index = value.findIndex(({ id }) => id === editedId);
  const addLabel = t(replaces ? (value.length ? 'replace' : 'addOne') : 'add');

  return (
    <FieldFrame label={label} testID={testID}>
      <View className="flex-row" testID={testID}>
        {value.length > 0 && (
          <PhotoStrip
            photos={value}
            onMove={move}
            onPress={setEditedId}
            testID={testID}
          />
        )}
        {room > 0 && (
          <Touchable
            aria-label={addLabel}
            disabled={isBusy}
            onPress={() => setShowing('sources')}
            testID={partID(testID, 'add')}
            className="items-center justify-center rounded-control border border-dashed border-field"
            style={{ width: TILE, height: TILE }}
          >
            {isBusy ? (
              <Spinner />
            ) : (
              <Icon name="camera-plus-outline" size={26} tone="secondary" />
            )}
          </Touchable>
        )}
      </View>
      <ImportStatus
        {...{ progress, problems, max, testID }}
        onDismiss={dismiss}
      />

      <ActionSheet
        open={showing === 'sources'}
        onClose={hide}
        title={addLabel}
        actions={[
          {
            label: t('fromGallery'),
            icon: 'image-multiple-outline',
            onPress: addFromGallery,
            testID: partID(testID, 'gallery'),
          },
          {
            label: t('takePhoto'),
            icon: 'camera-outline',
            onPress: () => setShowing('camera'),
            testID: partID(testID, 'camera'),
          },
        ]}
      />
      {showing === 'camera' && (
        <CameraScreen
          onClose={hide}
          onTaken={(image) => {
            hide();
            void add([image]);
          }}
        />
      )}
      {index >= 0 && showing === 'viewer' && (
        <PhotoViewer photos={value} startIndex={index} onClose={hide} />
      )}
      {index >= 0 && showing === undefined && (
        <PhotoSheet
          photo={value[index]}
          index={index}
          total={value.length}
          onCaption={(caption) =>
            change(
              latest.current.map((photo) =>
                photo.id === editedId ? { ...photo, caption } : photo
              )
            )
          }
          onMove={(to) => move(index, to)}
          onRemove={() =>
            change(latest.current.filter(({ id }) => id !== editedId))
          }
          onView={() => setShowing('viewer')}
          onClose={() => setEditedId(undefined)}
          testID={testID}
        />
      )}
    </FieldFrame>
  );
}

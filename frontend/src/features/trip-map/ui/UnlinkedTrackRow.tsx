import type { Track } from '@camper/domain/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTrackText } from '@/entities/track';
import { Confirmation } from '@/shared/ui/Confirmation';
import { IconButton } from '@/shared/ui/IconButton';
import { Row } from '@/shared/ui/Row';

interface UnlinkedTrackRowProps {
  track: Track;
  onDelete?: (track: Track) => void;
}

export function UnlinkedTrackRow({ track, onDelete }: UnlinkedTrackRowProps) {
  const { t } = useTranslation(['stages', 'common']);
  const text = useTrackText();
  // A list reuses its rows, so the question remembers which track it is about.
  const [askedId, setAskedId] = useState<string>();
  const name = text.name(track);

  function confirm() {
    setAskedId(undefined);
    onDelete?.(track);
  }

  return (
    <>
      <Row
        icon="map-marker-path"
        title={name}
        subtitle={text.facts(track)}
        action={
          onDelete && (
            <IconButton
              icon="trash-can-outline"
              label={t('track.delete.action')}
              onPress={() => setAskedId(track.id)}
              testID="trip-map-track-delete"
            />
          )
        }
        testID="trip-map-track"
      />
      <Confirmation
        open={askedId === track.id}
        title={t('track.delete.question', { name })}
        message={t('track.delete.consequence')}
        actions={[
          { label: t('common:delete'), danger: true, onPress: confirm },
        ]}
        onClose={() => setAskedId(undefined)}
        testID="trip-map-track-deletion"
      />
    </>
  );
}

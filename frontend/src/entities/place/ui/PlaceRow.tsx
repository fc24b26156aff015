import type { Place } from '@camper/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n';
import { PhotoImage } from '@/shared/photos';
import { Row } from '@/shared/ui/Row';

import { placeIcons } from '../model/placeIcons';

interface PlaceRowProps {
  place: Place;
  /** For where no heading names the day. */
  withDay?: boolean;
  children?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function PlaceRow({ place, withDay, ...row }: PlaceRowProps) {
  const { t } = useTranslation('places');
  const format = useFormat();
  const { kind, time, title, coverPhotoId } = place;
  const when = withDay ? format.instant(time) : format.timeOfInstant(time);
  return (
    <Row
      {...row}
      leading={
        <PhotoImage photoId={coverPhotoId} icon={placeIcons[kind]} side={56} />
      }
      title={title}
      subtitle={`${t(`kind.${kind}`)} · ${when}`}
    />
  );
}

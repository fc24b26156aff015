import type { Stage } from '@camper/domain/records';
import { stageEnds } from '@camper/domain/stages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n';
import { PhotoImage } from '@/shared/photos';
import { Row } from '@/shared/ui/Row';

interface StageRowProps {
  stage: Stage;
  children?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function StageRow({ stage, ...row }: StageRowProps) {
  const { t } = useTranslation('stages');
  const format = useFormat();
  const { distanceKm, coverPhotoId } = stage;
  const ends = stageEnds(stage);
  return (
    <Row
      {...row}
      leading={
        <PhotoImage photoId={coverPhotoId} icon="road-variant" side={56} />
      }
      title={ends || t('unnamed')}
      subtitle={distanceKm > 0 ? format.distance(distanceKm) : undefined}
    />
  );
}

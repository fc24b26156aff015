import type { Track } from '@camper/domain/records';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTrackText } from '@/entities/track';
import { FormMeasure } from '@/shared/form/FormMeasure';
import { useFormat } from '@/shared/i18n';
import { ChoiceField } from '@/shared/ui/ChoiceField';
import { FieldFrame } from '@/shared/ui/FieldFrame';
import { Text } from '@/shared/ui/Text';

import type { StageForm } from '../model/stageForm';

interface DistanceFieldsProps {
  form: StageForm['form'];
  tracks: readonly Track[];
}

export function DistanceFields({ form, tracks }: DistanceFieldsProps) {
  const { t } = useTranslation('stages');
  const format = useFormat();
  const trackText = useTrackText();
  const { control } = form;
  const trackId = useWatch({ control, name: 'trackId' });
  const linked = tracks.find(({ id }) => id === trackId);

  function link(id: string) {
    form.setValue('trackId', id);
    // A mistake in the hidden field would block Save unseen.
    if (id) form.setValue('distanceKm', '', { shouldValidate: true });
  }

  return (
    <>
      {tracks.length > 0 && (
        <ChoiceField<string>
          label={t('field.track')}
          noneLabel={t('field.noTrack')}
          placeholder={t('field.noTrack')}
          options={tracks.map((track) => ({
            value: track.id,
            label: trackText.name(track),
            subtitle: trackText.facts(track),
          }))}
          value={linked?.id ?? ''}
          onChange={link}
          testID="stage-editor-track"
        />
      )}
      {linked ? (
        <FieldFrame label={t('field.distance')} hint={t('field.fromTrack')}>
          <Text variant="heading" testID="stage-editor-track-distance">
            {format.distance(linked.distanceKm)}
          </Text>
        </FieldFrame>
      ) : (
        <FormMeasure
          control={control}
          name="distanceKm"
          quantity="distance"
          label={t('field.distance')}
          testID="stage-editor-distance"
        />
      )}
    </>
  );
}

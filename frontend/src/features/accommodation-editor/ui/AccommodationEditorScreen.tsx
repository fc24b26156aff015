import { byCheckIn } from '@camper/domain/accommodations';
import { positionOf } from '@camper/domain/geo';
import {
  type Accommodation,
  accommodationKinds,
  type Trip,
} from '@camper/domain/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EditorFrame, FormChips, FormPhotos } from '@/shared/form';
import { Notice } from '@/shared/ui/Notice';

import type { AccommodationForm, Stored } from '../model/formSchema';
import type { EditorParams } from '../model/start';
import { useFreshErrors } from '../model/useFreshErrors';
import { ArrivalSection } from './ArrivalSection';
import { BookingSection } from './BookingSection';
import { DatesField } from './DatesField';
import { ExtrasSection } from './ExtrasSection';
import { FacilitiesSection } from './FacilitiesSection';
import { NameAndTrip, type TripChoice } from './NameAndTrip';
import { idOf, useEditorText } from './parts';
import { PlaceSection } from './PlaceSection';
import { PriceFields } from './PriceFields';
import { ReviewSection } from './ReviewSection';
import { RunningTotal } from './RunningTotal';
import { TonightPosition } from './TonightPosition';

interface AccommodationEditorScreenProps {
  editor: AccommodationForm;
  intent?: EditorParams['intent'];
  stored: Stored;
  tripChoice: TripChoice;
  /** The chosen trip, and its other accommodations. */
  trip?: Trip;
  others: readonly Accommodation[];
  nearbySearch?: ReactNode;
}

export function AccommodationEditorScreen({
  editor,
  intent,
  stored,
  tripChoice,
  trip,
  others,
  nearbySearch,
}: AccommodationEditorScreenProps) {
  const t = useEditorText();
  const { form } = editor;
  useFreshErrors(form);
  const { record, payments } = stored;
  const lastPosition = [...others]
    .sort(byCheckIn)
    .map(positionOf)
    .filter(Boolean)
    .pop();
  const hasTotalPrice =
    record?.price !== undefined && record.priceBasis === 'total';

  return (
    <EditorFrame
      title={t(`title.${intent ?? (record ? 'edit' : 'new')}`)}
      editor={editor}
      summary={<RunningTotal form={form} />}
      testID="accommodation-editor"
    >
      <View className="gap-3">
        {intent === 'tonight' && (
          <TonightPosition
            form={form}
            onFound={(position) => editor.prefill('position', position)}
          />
        )}
        {intent === 'again' && <Notice message={t('again')} />}
        {intent === 'extend' && (
          <Notice
            tone={hasTotalPrice ? 'attention' : 'neutral'}
            message={t(hasTotalPrice ? 'extendTotal' : 'extend')}
          />
        )}
        <FormPhotos
          control={form.control}
          name="photos"
          testID={idOf('photos')}
        />
        <FormChips
          control={form.control}
          name="kind"
          label={t('kind')}
          options={accommodationKinds.map((value) => ({
            value,
            label: t(`accommodation:kind.${value}`),
          }))}
          testID={idOf('kind')}
        />
        <NameAndTrip form={form} choice={tripChoice} />
        <DatesField form={form} trip={trip} others={others} />
        <PriceFields form={form} payments={payments} />
        <View>
          <BookingSection form={form} stored={stored} />
          <PlaceSection
            form={form}
            near={lastPosition}
            nearbySearch={nearbySearch}
          />
          <ExtrasSection form={form} />
          <ArrivalSection form={form} />
          <FacilitiesSection form={form} />
          <ReviewSection form={form} />
        </View>
      </View>
    </EditorFrame>
  );
}

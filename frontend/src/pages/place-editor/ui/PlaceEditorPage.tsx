import { positionOf } from '@camper/domain/geo';
import type { Trip } from '@camper/domain/records';
import { nearestTripDay } from '@camper/domain/stages';

import { NearbyCampsites } from '@/features/nearby-campsites';
import {
  PlaceEditorScreen,
  placeFormSchema,
  takeCampsite,
  toPlaceFields,
  toPlaceValues,
} from '@/features/place-editor';
import {
  put,
  remove,
  type Subject,
  useEditor,
  useSubject,
  useTripRecords,
} from '@/logbook';
import { useToday } from '@/shared/device/useToday';
import { AbsentPage } from '@/shared/navigation/AbsentPage';
import { useParams } from '@/shared/navigation/useAppNavigation';

export function PlaceEditorPage() {
  const { tripId, placeId } = useParams<'PlaceEditor'>();
  const subject = useSubject('place', { id: placeId, tripId });
  if (typeof subject === 'string') return <AbsentPage state={subject} />;
  return <PlaceEditor subject={subject} trip={subject.trip} />;
}

interface PlaceEditorProps {
  subject: Subject<'place'>;
  trip: Trip;
}

function PlaceEditor({ subject, trip }: PlaceEditorProps) {
  const { record } = subject;
  const tripId = trip.id;
  const today = useToday();
  const lastPlace = useTripRecords('place', tripId)?.at(-1);
  const editor = useEditor({
    subject,
    schema: placeFormSchema,
    toValues: (current) => toPlaceValues(current, nearestTripDay(trip, today)),
    titleOf: ({ title }) => title,
    toChanges: (output, { id, stored }) => [
      put('place', { ...stored, ...toPlaceFields(output, stored), id, tripId }),
    ],
  });
  return (
    <PlaceEditorScreen
      editor={editor}
      near={lastPlace && positionOf(lastPlace)}
      nearbySearch={(position) => (
        <NearbyCampsites
          position={position}
          onPick={(campsite) => takeCampsite(editor.form, campsite)}
        />
      )}
      onDelete={record && (() => editor.leaveWith([remove('place', record)]))}
    />
  );
}

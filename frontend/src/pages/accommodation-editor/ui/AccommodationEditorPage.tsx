import type { Expense } from '@camper/domain/records';
import { useWatch } from 'react-hook-form';

import { AccommodationEditorScreen } from '@/features/accommodation-editor';
import { useTripRecords } from '@/logbook';
import { AbsentPage } from '@/shared/navigation/AbsentPage';
import { useParams } from '@/shared/navigation/useAppNavigation';

import { useAccommodationEditor } from '../model/useAccommodationEditor';
import { type Opening, useOpening } from '../model/useOpening';
import { NearbySearch } from './NearbySearch';

export function AccommodationEditorPage() {
  const { tripId, accommodationId } = useParams<'AccommodationEditor'>();
  const opening = useOpening();
  const expenses = useTripRecords('expense', accommodationId && tripId);
  if (typeof opening === 'string') return <AbsentPage state={opening} />;
  if (!expenses) return <AbsentPage state="loading" />;
  return <AccommodationEditor opening={opening} expenses={expenses} />;
}

interface AccommodationEditorProps {
  opening: Opening;
  expenses: readonly Expense[];
}

function AccommodationEditor({ opening, expenses }: AccommodationEditorProps) {
  const { intent } = useParams<'AccommodationEditor'>();
  const { editor, stored, tripChoice } = useAccommodationEditor(
    opening,
    expenses
  );
  const tripId = useWatch({ control: editor.form.control, name: 'tripId' });
  const chosen = tripChoice.trips.find(({ id }) => id === tripId);
  const inTrip = useTripRecords('accommodation', chosen?.id) ?? [];
  return (
    <AccommodationEditorScreen
      editor={editor}
      intent={intent}
      stored={stored}
      tripChoice={tripChoice}
      trip={chosen?.trip}
      nearbySearch={<NearbySearch form={editor.form} />}
      others={inTrip.filter(({ id }) => id !== stored.record?.id)}
    />
  );
}

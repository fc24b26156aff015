import {
  toTripValues,
  TripEditorScreen,
  tripFormSchema,
} from '@/features/trip-editor';
import {
  put,
  type Subject,
  useEditor,
  useSubject,
  useVehicles,
} from '@/logbook';
import { AbsentPage } from '@/shared/navigation/AbsentPage';
import { useParams } from '@/shared/navigation/useAppNavigation';

import { ProtectionField } from './ProtectionField';

export function TripEditorPage() {
  const subject = useSubject('trip', { id: useParams<'TripEditor'>().tripId });
  return typeof subject === 'string' ? (
    <AbsentPage state={subject} />
  ) : (
    <TripEditor subject={subject} />
  );
}

interface TripEditorProps {
  subject: Subject<'trip'>;
}

function TripEditor({ subject }: TripEditorProps) {
  const editor = useEditor({
    subject,
    schema: tripFormSchema,
    toValues: toTripValues,
    titleOf: ({ title }) => title,
    toChanges: (fields, { id, stored }) => [
      put('trip', { ...stored, ...fields, id }),
    ],
  });
  return (
    <TripEditorScreen
      editor={editor}
      isNew={!subject.record}
      vehicles={useVehicles()}
      protection={<ProtectionField editor={editor} />}
    />
  );
}

import {
  toVehicleValues,
  VehicleEditorScreen,
  vehicleFormSchema,
} from '@/features/vehicles';
import { put, remove, type Subject, useEditor, useSubject } from '@/logbook';
import { AbsentPage } from '@/shared/navigation/AbsentPage';
import { useParams } from '@/shared/navigation/useAppNavigation';

export function VehicleEditorPage() {
  const { vehicleId } = useParams<'VehicleEditor'>();
  const subject = useSubject('vehicle', { id: vehicleId });
  if (typeof subject === 'string') return <AbsentPage state={subject} />;
  return <VehicleEditor subject={subject} />;
}

interface VehicleEditorProps {
  subject: Subject<'vehicle'>;
}

function VehicleEditor({ subject }: VehicleEditorProps) {
  const { record } = subject;
  const editor = useEditor({
    subject,
    schema: vehicleFormSchema,
    toValues: toVehicleValues,
    titleOf: ({ name }) => name,
    toChanges: (fields, { id, stored }) => [
      put('vehicle', { ...stored, ...fields, id }),
    ],
  });
  // A link to a deleted vehicle reads as none, so no trip, locked or not, is touched.
  return (
    <VehicleEditorScreen
      editor={editor}
      onDelete={record && (() => editor.leaveWith([remove('vehicle', record)]))}
    />
  );
}

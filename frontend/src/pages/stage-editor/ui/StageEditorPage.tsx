import { nearestTripDay } from '@camper/domain/stages';

import {
  linkableTracks,
  type StageContext,
  StageEditorScreen,
  stageFormSchema,
  toStageFields,
  toStageValues,
} from '@/features/stage-editor';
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

export function StageEditorPage() {
  const { tripId, stageId } = useParams<'StageEditor'>();
  const stages = useTripRecords('stage', tripId);
  const tracks = useTripRecords('track', tripId);
  const subject = useSubject('stage', { id: stageId, tripId });
  const today = useToday();
  if (typeof subject === 'string') return <AbsentPage state={subject} />;
  if (!stages || !tracks) return <AbsentPage state="loading" />;

  const day = nearestTripDay(subject.trip, today);
  const otherStages = stages.filter(({ id }) => id !== stageId);
  return (
    <StageEditor
      subject={subject}
      context={{ tripId, day, otherStages, tracks }}
    />
  );
}

interface StageEditorProps {
  subject: Subject<'stage'>;
  context: StageContext;
}

function StageEditor({ subject, context }: StageEditorProps) {
  const { record } = subject;
  const editor = useEditor({
    subject,
    schema: stageFormSchema,
    toValues: (current) => toStageValues(context, current),
    titleOf: ({ fromName, toName }) => toName || fromName,
    toChanges: (output, { id, stored }) => [
      put('stage', {
        ...stored,
        ...toStageFields(context, output, stored),
        id,
      }),
    ],
  });
  return (
    <StageEditorScreen
      editor={editor}
      tracks={linkableTracks(context)}
      onDelete={record && (() => editor.leaveWith([remove('stage', record)]))}
    />
  );
}

import { RecordingBar } from '@/features/routes';
import { useRecordingFigures, useRecordingStatus } from '@/logbook/recorder';
import { navigationRef } from '@/shared/navigation/navigationRef';

export function RecordingBanner() {
  const status = useRecordingStatus();
  const figures = useRecordingFigures();
  if (!status) return null;
  const open = () =>
    navigationRef.navigate('Tracking', { tripId: status.tripId });
  return <RecordingBar status={status} figures={figures} onPress={open} />;
}

import { fixSource } from '@/shared/location/fixSource';

import { deviceLogbook } from '../instance';
import { createRecorder } from './createRecorder';

export const deviceRecorder = createRecorder(deviceLogbook, fixSource);

/** The entry file calls this as it loads, since the phone unregisters a task that it finds undefined. */
export function listenForFixes(): void {
  fixSource.listen(deviceRecorder.addFixes);
}

import { create } from 'zustand';

// Each tab holds the logbook in memory, so two that write would undo each other's saves.
// The newest tab takes over, and the others stop.
export const useIsOpenElsewhere = create(() => false);

const tabs = new BroadcastChannel('camper-logbook');
tabs.onmessage = () => useIsOpenElsewhere.setState(true, true);
tabs.postMessage('taking over');

export function takeStorageBack(): void {
  location.reload();
}

export function assertSoleUse(): void {
  if (useIsOpenElsewhere.getState())
    throw new Error('The logbook is open in another tab.');
}

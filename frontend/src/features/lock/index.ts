export { coverWhileUnlocked } from './model/coverWhileUnlocked';
export { lockOnLeaving } from './model/lockOnLeaving';
export { mayHandOverLogbook, unlockTrip } from './model/unlockTrip';
export { useHasPasscode } from './model/useHasPasscode';
export { LockScreen } from './ui/LockScreen';

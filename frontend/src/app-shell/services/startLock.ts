import { coverWhileUnlocked, lockOnLeaving } from '@/features/lock';

export function startLock(): () => void {
  const stops = [lockOnLeaving(), coverWhileUnlocked()];
  return () => stops.forEach((stop) => stop());
}

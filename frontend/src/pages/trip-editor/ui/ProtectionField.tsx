import type { TripForm } from '@/features/trip-editor';

interface ProtectionFieldProps {
  editor: TripForm;
}

export function ProtectionField(_props: ProtectionFieldProps) {
  return null;
}

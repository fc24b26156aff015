import { View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** What a screen reader says. */
  label: string;
  testID?: string;
}

export function ProgressBar({ progress, label, testID }: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      testID={testID}
      className="h-2 overflow-hidden rounded-full bg-divider"
    >
      <View
        className="h-full rounded-full bg-accent"
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}

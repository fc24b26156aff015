import { View } from 'react-native';

interface DividerProps {
  className?: string;
  testID?: string;
}

export function Divider({ className = '', testID }: DividerProps) {
  return <View testID={testID} className={`h-px bg-divider ${className}`} />;
}

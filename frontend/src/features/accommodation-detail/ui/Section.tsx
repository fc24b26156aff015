import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionTitle } from '@/shared/ui/SectionTitle';

interface SectionProps {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
  testID: string;
}

export function Section({ children, testID, ...title }: SectionProps) {
  return (
    <View testID={testID} className="gap-1 border-t border-divider pt-3">
      <SectionTitle {...title} />
      {children}
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionTitle } from '@/shared/ui/SectionTitle';
import { ValueRow } from '@/shared/ui/ValueRow';

interface BreakdownProps {
  title: string;
  parts: readonly { label: string; nights: number }[];
  testID: string;
}

export function Breakdown({ title, parts, testID }: BreakdownProps) {
  const { t } = useTranslation('accommodation');
  const total = parts.reduce((sum, { nights }) => sum + nights, 0);
  return (
    <View className="gap-2" testID={testID}>
      <SectionTitle title={title} />
      {parts.map(({ label, nights }) => (
        <View key={label}>
          <ValueRow label={label} value={t('nights', { count: nights })} />
          <View className="h-1.5 rounded-full bg-divider">
            <View
              className="h-1.5 min-w-1.5 rounded-full bg-accent"
              style={{ width: `${(100 * nights) / total}%` }}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

import { View } from 'react-native';

import { Chip } from '@/shared/ui/Chip';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

import { useEditorText } from './parts';

const words = ['yes', 'no'] as const;

interface YesOrNoProps {
  label: string;
  icon: IconName;
  /** Neither yes nor no means unknown; pressing the chosen one again returns to that. */
  value: boolean | null;
  onChange: (value: boolean | null) => void;
  testID: string;
}

export function YesOrNo({
  label,
  icon,
  value,
  onChange,
  testID,
}: YesOrNoProps) {
  const t = useEditorText();
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={20} tone="secondary" />
      <Text className="flex-1">{label}</Text>
      {words.map((word) => {
        const answer = word === 'yes';
        return (
          <Chip
            key={word}
            label={t(`common:${word}`)}
            aria-label={t(`answer.${word}`, { label })}
            selected={value === answer}
            onPress={() => onChange(value === answer ? null : answer)}
            testID={`${testID}-${word}`}
          />
        );
      })}
    </View>
  );
}

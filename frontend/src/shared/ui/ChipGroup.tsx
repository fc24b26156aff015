import { ScrollView, View } from 'react-native';

import { sizes } from '@/shared/theme';

import { Chip } from './Chip';
import { choiceID, type ChoiceProps } from './choice';

export interface ChipGroupProps<
  Value extends string,
> extends ChoiceProps<Value> {
  /** One line that scrolls from edge to edge of a parent with page margins. */
  scroll?: boolean;
}

export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  scroll = false,
  testID,
}: ChipGroupProps<Value>) {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      testID={testID}
      className={`flex-row gap-x-2 ${scroll ? 'px-4' : 'flex-wrap'}`}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          testID={choiceID(testID, option)}
        />
      ))}
    </View>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{
        flexGrow: 0,
        flexShrink: 0,
        marginHorizontal: -sizes.pageMargin,
      }}
    >
      {chips}
    </ScrollView>
  );
}

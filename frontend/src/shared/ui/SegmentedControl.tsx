import { useWindowDimensions, View } from 'react-native';

import { sizes, typeScale } from '@/shared/theme';

import { choiceID, type ChoiceProps } from './choice';
import { fittingFontSize } from './fitText';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<
  Value extends string,
> extends ChoiceProps<Value> {
  /** `tabs` switches between a screen's sections; `choice` sets a value. */
  kind?: 'choice' | 'tabs';
}

const SEGMENT_PADDING = 14;

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  kind = 'choice',
  testID,
}: SegmentedControlProps<Value>) {
  const { width, fontScale } = useWindowDimensions();
  const fontSize = Math.max(
    typeScale.tiny.fontSize,
    fittingFontSize(
      options.map((option) => option.label).join(''),
      width - 2 * sizes.pageMargin - options.length * SEGMENT_PADDING,
      typeScale.detail.fontSize * fontScale
    )
  );
  return (
    <View
      role={kind === 'tabs' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      testID={testID}
      className="flex-row rounded-control bg-divider px-0.5"
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={kind === 'tabs' ? 'tab' : 'radio'}
            aria-selected={kind === 'tabs' ? chosen : undefined}
            aria-checked={kind === 'tabs' ? undefined : chosen}
            onPress={() => onChange(option.value)}
            testID={choiceID(testID, option)}
            className="min-h-11 min-w-11 shrink grow rounded-control px-0.5 py-1"
          >
            <View
              className={`grow justify-center rounded-[9px] ${chosen ? 'bg-page' : 'bg-divider'}`}
            >
              <Text
                bold={chosen}
                tone={chosen ? 'main' : 'secondary'}
                allowFontScaling={false}
                className="text-center"
                style={{ fontSize, lineHeight: fontSize * 1.3 }}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

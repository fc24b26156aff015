import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { choiceID, partID, type Choice, type ChoiceProps } from './choice';
import { Icon } from './Icon';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceSheetProps<Value extends string> extends Omit<
  ChoiceProps<Value>,
  'label'
> {
  open: boolean;
  /** Also called when an option is chosen. */
  onClose: () => void;
  title: string;
  /** Adds a search field, and says whether an option fits what was typed. */
  filter?: (option: Choice<Value>, query: string) => boolean;
}

export function ChoiceSheet<Value extends string>(
  props: ChoiceSheetProps<Value>
) {
  const { open, onClose, title, filter, testID } = props;
  return (
    <Sheet
      {...{ open, onClose, title, testID }}
      scroll={false}
      tall={Boolean(filter)}
    >
      <ChoiceList {...props} />
    </Sheet>
  );
}

function ChoiceList<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
  filter,
  testID,
}: ChoiceSheetProps<Value>) {
  const { t } = useTranslation(['ui', 'common']);
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const shown =
    filter && query
      ? options.filter((option) => filter(option, query))
      : options;
  return (
    <>
      {filter && (
        <View className="px-4 pb-2">
          <SearchField
            value={typed}
            onChangeText={setTyped}
            placeholder={t('common:search')}
            testID={partID(testID, 'search')}
          />
        </View>
      )}
      {shown.length === 0 && (
        <Text tone="secondary" role="status" className="p-6 text-center">
          {t(query ? 'noMatches' : 'noOptions')}
        </Text>
      )}
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={shown}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => (
          <ChoiceRow
            option={item}
            chosen={item.value === value}
            onPress={() => {
              onClose();
              onChange(item.value);
            }}
            testID={choiceID(testID, item)}
          />
        )}
      />
    </>
  );
}

interface ChoiceRowProps {
  option: Choice;
  chosen: boolean;
  onPress: () => void;
  testID?: string;
}

function ChoiceRow({ option, chosen, ...rest }: ChoiceRowProps) {
  const tone = chosen ? 'selected' : 'main';
  return (
    <Touchable
      {...rest}
      role="radio"
      aria-checked={chosen}
      className={`mx-2 min-h-12 flex-row items-center gap-3 rounded-control p-2 ${chosen ? 'bg-selected' : 'bg-raised'}`}
    >
      {option.icon && <Icon name={option.icon} tone={tone} />}
      <View className="flex-1">
        <Text tone={tone} bold={chosen}>
          {option.label}
        </Text>
        {option.subtitle ? (
          <Text variant="note" tone={chosen ? 'selected' : 'secondary'}>
            {option.subtitle}
          </Text>
        ) : null}
      </View>
      {chosen && <Icon name="check" tone={tone} />}
    </Touchable>
  );
}

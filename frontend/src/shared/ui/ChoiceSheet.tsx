import { FlashList } from '@shopify/flash-list';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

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

/** Beyond this many options, only those in view are drawn. */
const LONG_LIST = 30;

export function ChoiceSheet<Value extends string>(
  props: ChoiceSheetProps<Value>
) {
  const { open, onClose, title, options, filter, testID } = props;
  return (
    <Sheet
      {...{ open, onClose, title, testID }}
      scroll={false}
      tall={Boolean(filter) || options.length > LONG_LIST}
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
  const row = (option: Choice<Value>) => (
    <ChoiceRow
      option={option}
      chosen={option.value === value}
      onPress={() => {
        onClose();
        onChange(option.value);
      }}
      testID={choiceID(testID, option)}
    />
  );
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
      <View role="radiogroup" aria-label={title} className="shrink grow">
        {options.length > LONG_LIST ? (
          <FlashList
            key={query}
            data={shown}
            keyboardShouldPersistTaps="handled"
            keyExtractor={(option) => option.value}
            renderItem={({ item }) => row(item)}
          />
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled">
            {shown.map((option) => (
              <Fragment key={option.value}>{row(option)}</Fragment>
            ))}
          </ScrollView>
        )}
      </View>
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

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BareInput } from './BareInput';
import { partID } from './choice';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  /** What a screen reader says; the placeholder by default. */
  label?: string;
  autoFocus?: boolean;
  testID?: string;
}

export function SearchField({ label, ...input }: SearchFieldProps) {
  const { t } = useTranslation('ui');
  const [focused, setFocused] = useState(false);
  return (
    <View
      className={`flex-row items-center rounded-full border bg-tile pl-3.5 ${focused ? 'border-main' : 'border-tile'}`}
    >
      <Icon name="magnify" tone="secondary" />
      <BareInput
        {...input}
        role="searchbox"
        aria-label={label ?? input.placeholder}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        className="min-h-11 px-2"
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          tone="secondary"
          label={t('clearSearch')}
          onPress={() => input.onChangeText('')}
          testID={partID(input.testID, 'clear')}
        />
      )}
    </View>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useScheme } from '@/shared/theme';

import { ClearButton } from './ClearButton';
import { FieldFrame } from './FieldFrame';
import { fieldBox, useFieldParts } from './fieldParts';
import { FieldValue } from './FieldValue';
import { momentIcon, type MomentFieldProps } from './moment';

/** The browser's own input lies unseen over the formatted value, and shows while it is typed in. */
export function MomentField(props: MomentFieldProps) {
  const { t } = useTranslation('ui');
  const { frame, control, rest } = useFieldParts(props);
  const { mode, value, shown, onChange, disabled } = rest;
  const [typing, setTyping] = useState(false);
  const [focused, setFocused] = useState(false);
  const colorScheme = useScheme();
  return (
    <FieldFrame {...frame}>
      <View className={fieldBox(frame.error, focused)}>
        <View className="flex-1">
          <View
            aria-hidden
            className={`min-h-12 flex-row items-center gap-2 py-1 pl-3 ${typing ? 'opacity-0' : disabled ? 'opacity-50' : ''}`}
          >
            <FieldValue
              value={shown}
              placeholder={rest.placeholder ?? t('choose')}
              icon={momentIcon(props)}
            />
          </View>
          <input
            type={mode}
            value={value}
            // Without it, browsers take years of six digits.
            max={mode === 'date' ? '9999-12-31' : undefined}
            disabled={disabled}
            aria-label={frame.label}
            aria-invalid={Boolean(frame.error)}
            aria-describedby={control['aria-describedby']}
            data-testid={frame.testID}
            onChange={(event) => onChange(event.target.value)}
            onClick={(event) => event.currentTarget.showPicker()}
            onKeyUp={() => setTyping(true)}
            onFocus={() => setFocused(true)}
            onBlur={() => {
              setFocused(false);
              setTyping(false);
            }}
            className={`absolute inset-0 h-full w-full cursor-pointer bg-transparent px-3 font-regular text-body text-main outline-none ${typing ? '' : 'opacity-0'}`}
            style={{ colorScheme }}
          />
        </View>
        {rest.clearable && value !== '' && !disabled && (
          <ClearButton field={frame} onPress={() => onChange('')} />
        )}
      </View>
    </FieldFrame>
  );
}

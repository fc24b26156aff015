import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClearButton } from './ClearButton';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { fieldBox, useFieldParts } from './fieldParts';
import { FieldValue } from './FieldValue';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface PressFieldProps extends FieldProps {
  /** As it is shown; empty shows the placeholder. */
  value: string;
  onPress: () => void;
  placeholder?: string;
  /** Before the value. Without one, a chevron follows it. */
  icon?: IconName;
  /** A badge after the value. */
  trailing?: ReactNode;
  /** What a screen reader says in place of the value, so that it can include the badge. */
  spokenValue?: string;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
  disabled?: boolean;
  ref?: Ref<View>;
}

/** Looks like a field and opens something. */
export function PressField({ ref, ...props }: PressFieldProps) {
  const { t } = useTranslation('ui');
  const { frame, control, rest } = useFieldParts(props);
  const { value, placeholder = t('choose'), icon, trailing, onClear } = rest;
  const clearable = onClear && value !== '' && !rest.disabled;
  return (
    <FieldFrame {...frame}>
      <View className={fieldBox(frame.error)}>
        <Touchable
          {...control}
          aria-label={t('fieldValue', {
            label: frame.label,
            value: rest.spokenValue ?? (value || placeholder),
          })}
          ref={ref}
          disabled={rest.disabled}
          onPress={() => rest.onPress()}
          className={`min-h-12 flex-1 flex-row items-center gap-2 rounded-control py-1 pl-3 ${clearable ? 'pr-0' : 'pr-3'}`}
        >
          <FieldValue {...{ value, placeholder, icon }} />
          {trailing}
          {!icon && !clearable && <Icon name="chevron-down" size={20} />}
        </Touchable>
        {clearable && <ClearButton field={frame} onPress={onClear} />}
      </View>
    </FieldFrame>
  );
}

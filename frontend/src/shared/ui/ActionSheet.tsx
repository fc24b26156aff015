import { View } from 'react-native';

import type { Action } from './action';
import { Row } from './Row';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuAction extends Action {
  subtitle?: string;
  danger?: boolean;
  disabled?: boolean;
}

interface ActionSheetProps extends Pick<
  SheetProps,
  'open' | 'onClose' | 'title' | 'testID'
> {
  actions: readonly MenuAction[];
}

/** A menu. It closes itself before it runs the chosen action. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps) {
  return (
    <Sheet {...sheet}>
      <View>
        {actions.map(({ label, danger, onPress, ...row }) => (
          <Row
            key={label}
            {...row}
            title={label}
            tone={danger ? 'danger' : 'main'}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

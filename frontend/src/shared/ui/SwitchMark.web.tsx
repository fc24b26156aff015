import { View } from 'react-native';

import type { SwitchMarkProps } from './SwitchMark';

// Drawn, as the web's Switch holds an input, which may not sit inside the row's control.
export function SwitchMark({ on, disabled }: SwitchMarkProps) {
  return (
    <View
      className={`h-7 w-12 rounded-full p-0.5 transition-colors ${on ? 'bg-action' : 'bg-field'} ${disabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`h-6 w-6 rounded-full bg-page transition-transform ${on ? 'translate-x-5' : ''}`}
      />
    </View>
  );
}

import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/shared/ui/Button';
import { TextField } from '@/shared/ui/TextField';

import { useProblemMessage } from '../model/useProblemMessage';
import { useSyncCommand } from '../model/useSyncCommand';

interface CodeEntryProps {
  label: string;
  hint: string;
  submitLabel: string;
  digitsOnly?: boolean;
  /** A rejection is explained beside the field, which keeps its text. */
  onSubmit: (typed: string) => Promise<unknown>;
  testID: string;
}

export function CodeEntry({
  label,
  hint,
  submitLabel,
  digitsOnly,
  onSubmit,
  testID,
}: CodeEntryProps) {
  const [typed, setTyped] = useState('');
  const command = useSyncCommand();
  const submit = () => void command.run(() => onSubmit(typed));
  return (
    <View className="gap-4">
      <TextField
        label={label}
        hint={hint}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          command.clearProblem();
        }}
        onSubmitEditing={submit}
        error={useProblemMessage(command.problem)}
        inputMode={digitsOnly ? 'numeric' : 'text'}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        testID={`${testID}-code`}
      />
      <Button
        label={submitLabel}
        busy={command.isRunning}
        onPress={submit}
        testID={`${testID}-submit`}
      />
    </View>
  );
}

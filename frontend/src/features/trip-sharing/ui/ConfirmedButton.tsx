import { useState } from 'react';

import type { SyncCommand } from '@/entities/sync';
import { Button, type ButtonProps } from '@/shared/ui/Button';
import { Confirmation } from '@/shared/ui/Confirmation';

interface ConfirmedButtonProps extends Omit<ButtonProps, 'onPress'> {
  question: string;
  consequence: string;
  command: SyncCommand;
  onConfirm: () => Promise<unknown>;
  startsAsking?: boolean;
}

export function ConfirmedButton({
  question,
  consequence,
  command,
  onConfirm,
  startsAsking = false,
  ...button
}: ConfirmedButtonProps) {
  const [isAsking, setAsking] = useState(startsAsking);
  const close = () => setAsking(false);
  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} />
      <Confirmation
        open={isAsking}
        title={question}
        message={consequence}
        actions={[
          {
            label: button.label,
            danger: true,
            busy: command.isRunning,
            onPress: () => command.run(onConfirm).then(close),
          },
        ]}
        onClose={close}
        testID={`${button.testID}-question`}
      />
    </>
  );
}

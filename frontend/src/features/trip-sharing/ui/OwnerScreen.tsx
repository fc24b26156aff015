import { formatSyncCode } from '@camper/domain/sync';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProblemNotice, SecretCode, useSyncCommand } from '@/entities/sync';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import { Text } from '@/shared/ui/Text';

import { ConfirmedButton } from './ConfirmedButton';
import { MemberList, type MemberListProps } from './MemberList';

interface OwnerScreenProps extends MemberListProps {
  header: ReactNode;
  tripTitle: string;
  isShared: boolean;
  isProtected: boolean;
  onCreateCode: () => Promise<string>;
  onRevoke: (userId: string) => Promise<void>;
  onStopSharing: () => Promise<void>;
  onJoinInstead: () => void;
}

export function OwnerScreen(props: OwnerScreenProps) {
  const { isShared, share } = props;
  const { t } = useTranslation(['share', 'trips']);
  const command = useSyncCommand();
  // The only place that ever holds the code.
  const [code, setCode] = useState<string>();
  const createCode = async () => setCode(await props.onCreateCode());
  const voidingCode = (work: Promise<void>) =>
    work.then(() => setCode(undefined));
  const hasCode = isShared && (typeof share === 'string' || share.hasCode);

  const footer = hasCode ? (
    <ConfirmedButton
      variant="outline"
      label={t('code.replace')}
      question={t('code.replaceQuestion')}
      consequence={t('code.replaceConsequence')}
      command={command}
      onConfirm={createCode}
      testID="share-replace"
    />
  ) : (
    <Button
      label={t('code.create')}
      busy={command.isRunning}
      onPress={() => command.run(createCode)}
      testID="share-create"
    />
  );

  return (
    <ScreenFrame scroll header={props.header} footer={footer} testID="share">
      <Text variant="title">{props.tripTitle}</Text>
      <ProblemNotice problem={command.problem} testID="share-problem" />
      {code && isShared ? (
        <SecretCode
          code={formatSyncCode(code)}
          note={t('code.once')}
          testID="share-code"
        />
      ) : (
        <Text variant="detail" tone="secondary">
          {!isShared
            ? t('introduction')
            : hasCode
              ? t('code.hidden')
              : t('code.void')}
        </Text>
      )}
      <Notice
        tone="attention"
        icon="key-outline"
        title={t('guidance.title')}
        message={t('guidance.message')}
        testID="share-guidance"
      />
      {props.isProtected && (
        <Notice icon="lock-outline" message={t('protected')} />
      )}
      {isShared ? (
        <>
          <MemberList
            {...props}
            actionFor={(userId, name) => (
              <ConfirmedButton
                compact
                variant="link"
                label={t('revoke.action')}
                aria-label={t('revoke.named', { name })}
                question={t('revoke.question', { name })}
                consequence={t('revoke.consequence')}
                command={command}
                onConfirm={() => voidingCode(props.onRevoke(userId))}
                testID="share-revoke"
              />
            )}
          />
          <ConfirmedButton
            variant="danger"
            label={t('stop.action')}
            question={t('stop.question')}
            consequence={t('stop.consequence')}
            command={command}
            onConfirm={() => voidingCode(props.onStopSharing())}
            testID="share-stop"
          />
        </>
      ) : (
        <Button
          variant="link"
          label={t('trips:join')}
          onPress={props.onJoinInstead}
          testID="share-join"
        />
      )}
    </ScreenFrame>
  );
}

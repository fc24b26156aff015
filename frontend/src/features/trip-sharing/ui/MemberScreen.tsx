import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProblemNotice, useSyncCommand } from '@/entities/sync';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import { Text } from '@/shared/ui/Text';

import { ConfirmedButton } from './ConfirmedButton';
import { MemberList, type MemberListProps } from './MemberList';

interface MemberScreenProps extends MemberListProps {
  header: ReactNode;
  tripTitle: string;
  /** The user came here by choosing Leave. */
  asksToLeave: boolean;
  onLeave: () => Promise<void>;
}

export function MemberScreen(props: MemberScreenProps) {
  const { t } = useTranslation('share');
  const command = useSyncCommand();
  const leave = (
    <ConfirmedButton
      variant="danger"
      label={t('leave.action')}
      question={t('leave.question', { title: props.tripTitle })}
      consequence={t('leave.consequence')}
      startsAsking={props.asksToLeave}
      command={command}
      onConfirm={props.onLeave}
      testID="share-leave"
    />
  );
  return (
    <ScreenFrame scroll header={props.header} footer={leave} testID="share">
      <Text variant="title">{props.tripTitle}</Text>
      <ProblemNotice problem={command.problem} testID="share-problem" />
      <Text variant="detail" tone="secondary">
        {t('asMember')}
      </Text>
      <MemberList {...props} />
    </ScreenFrame>
  );
}

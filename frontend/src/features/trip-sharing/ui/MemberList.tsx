import type { Share } from '@camper/domain/sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/shared/i18n';
import { Notice } from '@/shared/ui/Notice';
import { Row } from '@/shared/ui/Row';
import { SectionTitle } from '@/shared/ui/SectionTitle';
import { Spinner } from '@/shared/ui/Spinner';

export interface MemberListProps {
  share: Share | 'loading' | 'failed';
  onRetry: () => void;
}

interface WithActionProps extends MemberListProps {
  /** For each member other than the owner. */
  actionFor?: (userId: string, name: string) => ReactNode;
}

/** There are no profiles, so a member goes by the start of their id, which they see too. */
const tagOf = (userId: string) => userId.slice(0, 4).toUpperCase();

export function MemberList({ share, onRetry, actionFor }: WithActionProps) {
  const { t } = useTranslation(['share', 'common']);
  const format = useFormat();
  return (
    <View className="gap-1">
      <SectionTitle title={t('members.title')} />
      {share === 'loading' && <Spinner />}
      {share === 'failed' && (
        <Notice
          icon="cloud-off-outline"
          message={t('members.failed')}
          action={{ label: t('common:retry'), onPress: onRetry }}
          testID="share-members-failed"
        />
      )}
      {typeof share !== 'string' &&
        share.members.map(({ userId, role, joinedAt }) => {
          const name = t(
            `members.${userId === share.userId ? 'you' : 'other'}.${role}`,
            { tag: tagOf(userId) }
          );
          return (
            <Row
              key={userId}
              icon={
                role === 'owner' ? 'account-star-outline' : 'account-outline'
              }
              title={name}
              subtitle={t('members.since', { time: format.instant(joinedAt) })}
              action={role === 'member' && actionFor?.(userId, name)}
              testID="share-member"
            />
          );
        })}
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Reviews } from '@/logbook/sync';
import type { Action } from '@/shared/ui/action';
import { Row } from '@/shared/ui/Row';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import { StateView } from '@/shared/ui/StateView';
import { Text } from '@/shared/ui/Text';

import { RemovedWorkCard, type RemovedWorkDecisions } from './RemovedWorkCard';
import { VersionCard, type VersionDecisions } from './VersionCard';

// Each decision makes room for the next, so a long backlog never renders at once.
const MAX_CARDS = 10;

interface OtherVersionsScreenProps
  extends VersionDecisions, RemovedWorkDecisions {
  header: ReactNode;
  help: Action;
  reviews: Reviews | 'failed' | undefined;
  onUnlock: (tripId: string) => void;
  onClose: () => void;
}

export function OtherVersionsScreen({
  header,
  help,
  reviews,
  onUnlock,
  onClose,
  ...decisions
}: OtherVersionsScreenProps) {
  const { t } = useTranslation(['sync', 'common']);
  const back = { label: t('common:back'), onPress: onClose };
  const framed = (state: ReactNode) => (
    <ScreenFrame header={header} testID="other-versions">
      {state}
    </ScreenFrame>
  );
  if (!reviews) return framed(<StateView kind="loading" />);
  if (reviews === 'failed')
    return framed(
      <StateView
        kind="error"
        message={t('problem.storage')}
        action={back}
        secondAction={help}
      />
    );

  const cards = [
    ...reviews.removedWork.map((work) => (
      <RemovedWorkCard key={work.id} work={work} {...decisions} />
    )),
    ...reviews.versions.map((review) => (
      <VersionCard key={review.id} review={review} {...decisions} />
    )),
  ];
  if (cards.length + reviews.lockedTrips.length === 0)
    return framed(
      <StateView
        icon="check-all"
        title={t('versions.noneTitle')}
        message={t('versions.noneMessage')}
        action={back}
        secondAction={help}
        testID="other-versions-none"
      />
    );

  return (
    <ScreenFrame scroll header={header} testID="other-versions">
      {reviews.lockedTrips.map(({ tripId, title }) => (
        <Row
          key={tripId}
          chevron
          icon="lock-outline"
          title={title}
          subtitle={t('versions.locked')}
          onPress={() => onUnlock(tripId)}
          testID="other-versions-locked"
        />
      ))}
      {cards.slice(0, MAX_CARDS)}
      {cards.length > MAX_CARDS && (
        <Text variant="note" tone="secondary">
          {t('versions.following', { count: cards.length - MAX_CARDS })}
        </Text>
      )}
    </ScreenFrame>
  );
}

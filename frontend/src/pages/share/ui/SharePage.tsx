import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { CopyScreen, MemberScreen, OwnerScreen } from '@/features/trip-sharing';
import { type OpenTrip, useTrip } from '@/logbook';
import { sync } from '@/logbook/sync';
import { AbsentPage } from '@/shared/navigation/AbsentPage';
import { PageHeader } from '@/shared/navigation/PageHeader';
import {
  useAppNavigation,
  useParams,
} from '@/shared/navigation/useAppNavigation';
import { showToast } from '@/shared/ui/toast';

// The owner usually waits on this screen for someone to join.
const MEMBERS_REFRESH_MS = 5000;

export function SharePage() {
  const listing = useTrip(useParams<'Share'>().tripId);
  return listing?.locked === false ? (
    <TripShare listing={listing} />
  ) : (
    <AbsentPage state="missing" />
  );
}

interface TripShareProps {
  listing: OpenTrip;
}

function TripShare({
  listing: { id, title, trip, access, membership },
}: TripShareProps) {
  const { t } = useTranslation('share');
  const { navigate, openTab } = useAppNavigation();
  const { intent } = useParams<'Share'>();
  const { data, isError, refetch } = useQuery({
    queryKey: ['members', id, membership?.shareId],
    queryFn: () => sync.readShare(id),
    enabled: !!membership && !membership.ended,
    refetchInterval: ({ state }) =>
      state.status === 'success' && MEMBERS_REFRESH_MS,
    gcTime: 0,
  });
  const screen = {
    header: (
      <PageHeader title={access === 'owner' ? t('title') : t('joinedTitle')} />
    ),
    tripTitle: title,
  };
  const members = {
    share: isError || data === null ? 'failed' : (data ?? 'loading'),
    onRetry: () => void refetch(),
  } as const;
  const join = () => navigate('JoinTrip');

  if (access === 'member')
    return (
      <MemberScreen
        {...screen}
        {...members}
        asksToLeave={intent === 'leave'}
        onLeave={() => sync.leaveTrip(id)}
      />
    );

  if (access === 'readOnly') {
    return (
      <CopyScreen
        {...screen}
        onCopyAsOwn={async () => {
          const tripId = await sync.copyAsOwn(id);
          openTab('Trips');
          navigate('TripDetail', { tripId });
          showToast(t('copy.done'));
        }}
        onRemove={() => sync.removeCopy(id).then(() => openTab('Trips'))}
        onJoinAgain={join}
      />
    );
  }

  return (
    <OwnerScreen
      {...screen}
      {...members}
      isShared={!!membership}
      isProtected={trip.isProtected}
      onCreateCode={() =>
        sync.createSyncCode(id).finally(() => membership && members.onRetry())
      }
      onRevoke={(userId) =>
        sync.revokeMember(id, userId).finally(members.onRetry)
      }
      onStopSharing={() => sync.stopSharing(id)}
      onJoinInstead={join}
    />
  );
}

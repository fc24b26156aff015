import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type OpenTrip, put, remove, useCommit } from '@/logbook';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { ActionSheet, type MenuAction } from '@/shared/ui/ActionSheet';
import { Confirmation } from '@/shared/ui/Confirmation';
import { IconButton } from '@/shared/ui/IconButton';

import { useCalendarActions } from '../model/useCalendarActions';
import { useRouteActions } from '../model/useRouteActions';
import { useShareActions } from '../model/useShareActions';

interface TripMenuProps {
  listing: OpenTrip;
}

export function TripMenu({ listing }: TripMenuProps) {
  const { t } = useTranslation(['trips', 'common']);
  const { navigate, close } = useAppNavigation();
  const commit = useCommit();
  const [open, setOpen] = useState<'menu' | 'deletion'>();
  const { trip, title, status } = listing;

  const edit: MenuAction = {
    icon: 'pencil-outline',
    label: t('edit'),
    onPress: () => navigate('TripEditor', { tripId: trip.id }),
    testID: 'trip-detail-edit',
  };
  const finish: MenuAction = {
    icon: 'flag-checkered',
    label: t('finish'),
    onPress: () => commit([put('trip', { ...trip, status: 'finished' })]),
    testID: 'trip-detail-finish',
  };
  const reopen: MenuAction = {
    icon: 'restore',
    label: t('reopen'),
    onPress: () => commit([put('trip', { ...trip, status: 'planned' })]),
    testID: 'trip-detail-reopen',
  };
  const askToDelete: MenuAction = {
    icon: 'trash-can-outline',
    label: t('delete.action'),
    danger: true,
    onPress: () => setOpen('deletion'),
    testID: 'trip-detail-delete',
  };

  // A recording keeps a trip active, and one that its end date has finished is reopened by moving that date.
  const canFinish = status !== 'finished' && !listing.summary.isRecording;
  const byHand =
    trip.status === 'finished' ? [reopen] : canFinish ? [finish] : [];
  const forAll = [
    ...useShareActions(listing),
    ...useRouteActions(listing),
    ...useCalendarActions(listing),
  ];
  const actions =
    listing.access === 'owner'
      ? [edit, ...byHand, ...forAll, askToDelete]
      : forAll;

  async function deleteTrip() {
    setOpen(undefined);
    if (await commit([remove('trip', trip)])) close();
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common:more')}
        onPress={() => setOpen('menu')}
        testID="trip-detail-menu"
      />
      <ActionSheet
        open={open === 'menu'}
        onClose={() => setOpen((now) => (now === 'menu' ? undefined : now))}
        title={title}
        actions={actions}
      />
      <Confirmation
        open={open === 'deletion'}
        title={t('delete.question', { title })}
        message={t('delete.consequence')}
        actions={[
          { label: t('common:delete'), danger: true, onPress: deleteTrip },
        ]}
        onClose={() => setOpen(undefined)}
        testID="trip-detail-deletion"
      />
    </>
  );
}

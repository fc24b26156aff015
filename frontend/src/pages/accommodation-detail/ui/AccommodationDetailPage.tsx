import { earlierVisits, paymentsOf } from '@camper/domain/accommodations';
import type { Accommodation, Expense, Photo } from '@camper/domain/records';
import { useMemo } from 'react';

import {
  AccommodationDetailScreen,
  deletionOf,
  type PaymentsFate,
} from '@/features/accommodation-detail';
import {
  mayChange,
  type OpenTrip,
  put,
  useAllRecords,
  useCommit,
  usePhotos,
  useTrip,
  useTripRecords,
} from '@/logbook';
import { useToday } from '@/shared/device/useToday';
import { AbsentPage } from '@/shared/navigation/AbsentPage';
import {
  useAppNavigation,
  useParams,
} from '@/shared/navigation/useAppNavigation';

export function AccommodationDetailPage() {
  const { tripId, accommodationId } = useParams<'AccommodationDetail'>();
  const listing = useTrip(tripId);
  const accommodations = useTripRecords('accommodation', tripId);
  const expenses = useTripRecords('expense', tripId);
  const photos = usePhotos(tripId, accommodationId);
  if (!accommodations || !expenses || !photos)
    return <AbsentPage state="loading" />;

  const accommodation = accommodations.find(({ id }) => id === accommodationId);
  if (!accommodation || listing?.locked !== false)
    return <AbsentPage state="missing" />;
  return (
    <AccommodationDetail
      key={accommodationId}
      listing={listing}
      accommodation={accommodation}
      payments={paymentsOf(accommodationId, expenses)}
      photos={photos}
    />
  );
}

interface AccommodationDetailProps {
  listing: OpenTrip;
  accommodation: Accommodation;
  payments: Expense[];
  photos: Photo[];
}

function AccommodationDetail({ listing, ...shown }: AccommodationDetailProps) {
  const { accommodation } = shown;
  const { tripId, id: accommodationId } = accommodation;
  const { navigate, push, close } = useAppNavigation();
  const commit = useCommit();
  const { records } = useAllRecords('accommodation');
  const visits = useMemo(
    () => earlierVisits(accommodation, records),
    [accommodation, records]
  );

  const openEditor = (intent?: 'extend' | 'again') =>
    navigate('AccommodationEditor', {
      tripId,
      accommodationId,
      ...(intent && { intent }),
    });
  const actions = {
    edit: () => openEditor(),
    extend: () => openEditor('extend'),
    recordPayment: () => navigate('ExpenseEditor', { tripId, accommodationId }),
    editPayment: ({ id }: Expense) =>
      navigate('ExpenseEditor', { tripId, expenseId: id }),
    setDepositReturned: (depositReturned: boolean) =>
      commit([put('accommodation', { ...accommodation, depositReturned })]),
    remove(fate: PaymentsFate) {
      // Left first, or the page would slide away saying "Not found".
      close();
      void commit(deletionOf(accommodation, shown.payments, fate));
    },
  };

  return (
    <AccommodationDetailScreen
      {...shown}
      tripTitle={listing.title}
      visits={visits}
      today={useToday()}
      actions={mayChange(listing.access, 'accommodation') ? actions : undefined}
      onBack={close}
      onAgain={() => openEditor('again')}
      onOpenTrip={() =>
        push('TripDetail', { tripId, section: 'accommodations' })
      }
      onOpenVisit={(visit) =>
        push('AccommodationDetail', {
          tripId: visit.tripId,
          accommodationId: visit.id,
        })
      }
    />
  );
}

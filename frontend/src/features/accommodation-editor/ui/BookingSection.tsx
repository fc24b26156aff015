import { bookingStatuses } from '@camper/domain/records';
import { useWatch } from 'react-hook-form';

import { FormChips, FormDay } from '@/shared/form';

import { refundable, type Stored } from '../model/formSchema';
import { Input } from './Input';
import { WIDE_HALF, Pair } from './Pair';
import { type FormProps, idOf, useEditorText } from './parts';
import { Section } from './Section';
import { RefundField } from './RefundField';

const deadlines = ['freeCancellationUntil', 'balanceDueOn'] as const;

interface BookingSectionProps extends FormProps {
  stored: Stored;
}

export function BookingSection({ form, stored }: BookingSectionProps) {
  const t = useEditorText();
  const { control } = form;
  const [bookingStatus, checkIn] = useWatch({
    control,
    name: ['bookingStatus', 'checkIn'],
  });
  return (
    <Section
      form={form}
      holds={[
        'refunds',
        'bookingRef',
        'bookedThrough',
        'bookingLink',
        ...deadlines,
      ]}
      icon="ticket-confirmation-outline"
      title={t('booking.title')}
      summary={
        bookingStatus === 'none'
          ? undefined
          : t(`accommodation:status.${bookingStatus}`)
      }
      testID={idOf('booking')}
    >
      <FormChips
        control={control}
        name="bookingStatus"
        label={t('booking.status')}
        options={bookingStatuses.map((value) => ({
          value,
          label: t(`accommodation:status.${value}`),
        }))}
        testID={idOf('status')}
      />
      {Object.entries(refundable(stored, { bookingStatus })).map(
        ([currency, paid]) => (
          <RefundField key={currency} {...{ form, currency, paid }} />
        )
      )}
      <Pair>
        <Input
          form={form}
          name="bookingRef"
          label={t('booking.reference')}
          keyboard="code"
          className={WIDE_HALF}
        />
        <Input
          form={form}
          name="bookedThrough"
          label={t('booking.through')}
          className={WIDE_HALF}
        />
      </Pair>
      <Input
        form={form}
        name="bookingLink"
        label={t('booking.link')}
        keyboard="url"
      />
      {deadlines.map((name) => (
        <FormDay
          key={name}
          clearable
          control={control}
          name={name}
          label={t(`booking.${name}`)}
          startAt={checkIn}
          testID={idOf(name)}
        />
      ))}
    </Section>
  );
}

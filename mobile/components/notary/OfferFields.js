import { findBookingWithin } from '@embossa/domain/appointments.js';
import { getLatest } from '@embossa/domain/instants.js';
import {
  BOOKING_CONFLICT_MINUTES,
  BOOKING_WARNING_MINUTES,
  OFFER_MESSAGE_MAX_LENGTH,
  PLATFORM_FEE_PERCENT,
  PRICE_CENTS,
} from '@embossa/domain/limits.js';
import { calculateTotalCents, formatMoney, parseAmountCents } from '@embossa/domain/money.js';
import { STATE_NAMES } from '@embossa/domain/states.js';
import { formatZonedTime } from '@embossa/domain/timeFormat.js';
import { useController, useWatch } from 'react-hook-form';
import { useAuth } from '../../context/AuthContext.js';
import { useAllActiveJobs } from '../../hooks/jobs.js';
import { Card } from '../common/Card.js';
import { Checkbox } from '../common/Checkbox.js';
import { FieldError } from '../common/Field.js';
import { Notice } from '../common/Notice.js';
import { TextField } from '../common/TextField.js';
import { ValueRow } from '../common/ValueRow.js';
import { AppointmentFields } from '../job/AppointmentFields.js';

function PricePreview({ control }) {
  const typedCents = parseAmountCents(useWatch({ control, name: 'priceCents' })) ?? 0;
  const priceCents = typedCents <= PRICE_CENTS.max ? typedCents : 0;
  return (
    <Card>
      <ValueRow label="You earn" value={formatMoney(priceCents)} tone="success" />
      <ValueRow
        label="The client pays"
        detail={`With the ${PLATFORM_FEE_PERCENT}% platform fee`}
        value={formatMoney(calculateTotalCents(priceCents))}
      />
    </Card>
  );
}

function BookingWarning({ control }) {
  const start = useWatch({ control, name: 'proposedStart' });
  const bookings = useAllActiveJobs();
  const conflict = findBookingWithin(bookings, start, BOOKING_CONFLICT_MINUTES);
  const booking = conflict ?? findBookingWithin(bookings, start, BOOKING_WARNING_MINUTES);
  if (!booking) return null;
  return (
    <Notice
      role="status"
      tone={conflict ? 'danger' : 'warning'}
      icon="alarm-outline"
      title={`You have a signing at ${formatZonedTime(booking.appointmentAt, booking.timeZone)} in ${booking.city} ${booking.zip}.`}
      text={
        conflict
          ? `Choose a start at least ${BOOKING_CONFLICT_MINUTES} minutes from it.`
          : 'Check that you have time for both.'
      }
    />
  );
}

function AuthorityConfirmation({ control, job, commissionState }) {
  const { field, fieldState } = useController({ control, name: 'confirmsAuthority' });
  return (
    <Notice
      tone="warning"
      icon="alert-circle-outline"
      title={`This job is in ${STATE_NAMES[job.state]}, and you are commissioned in ${STATE_NAMES[commissionState]}.`}
    >
      <Checkbox
        label={`I have the authority to notarize in ${STATE_NAMES[job.state]}`}
        isChecked={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </Notice>
  );
}

export function OfferFields({ control, job, now }) {
  const { user } = useAuth();
  return (
    <>
      {job.state !== user.commissionState && (
        <AuthorityConfirmation control={control} job={job} commissionState={user.commissionState} />
      )}
      <TextField control={control} name="priceCents" type="amount" label="Your price" />
      {job.mode === 'mobile' && (
        <TextField
          control={control}
          name="travelCents"
          type="amount"
          label="Travel part"
          isOptional
        />
      )}
      <PricePreview control={control} />
      <AppointmentFields
        control={control}
        name="proposedStart"
        job={job}
        earliest={getLatest(job.windowStart, now)}
        latest={job.windowEnd}
      />
      <BookingWarning control={control} />
      {job.mode === 'in_person' && !user.officeAddress && (
        <TextField
          control={control}
          name="officeAddress"
          type="address"
          label="Your office address"
          icon="business-outline"
          placeholder="Street, city and ZIP"
          hint="Saved to your profile. The client sees the street after accepting."
        />
      )}
      <TextField
        control={control}
        name="message"
        label="Message"
        placeholder="Why you're a good fit"
        limit={OFFER_MESSAGE_MAX_LENGTH}
        isOptional
        multiline
      />
    </>
  );
}

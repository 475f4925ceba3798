// Column lists over jobs `j` and offers `o`, each matching one presenter.

export const LISTING_COLUMNS = `
  j.id, j."clientId", j."documentType", j.mode, j.city, j.state, j.zip, j.lat, j.lng, j."timeZone",
  j."windowStart", j."windowEnd", j."signerCount", j."witnessCount", j.language, j."budgetCents", j.status,
  j."offerCount", j."createdAt"`;

export const LISTING_INSTANT_COLUMNS = ['windowStart', 'windowEnd', 'createdAt'];

export const SUMMARY_COLUMNS = `${LISTING_COLUMNS},
  j.address, j."acceptedOfferId", j."notaryId", j."priceCents", j."appointmentAt", j."estimatedArrivalAt",
  j."proposedAppointmentAt", j."proposedBy", j."nextReminderAt", j."isPaymentDue", j."isReviewed", j."escalatedAt",
  j."endedAt", j."cancelReason", j."disputeStatus", j."notifiedNotaryCount"`;

export const OFFER_COLUMNS = `
  o.id, o."jobId", o."notaryId", o."priceCents", o."travelCents", o."proposedStart", o.message, o.office, o.status,
  o."declineReason", o."createdAt"`;

export const selectPerson = (idColumn) =>
  `(SELECT to_json(person) FROM (SELECT id, "displayName", "photoPath", "deletedAt" FROM users WHERE id = ${idColumn}) person)`;

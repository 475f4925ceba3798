import {
  calculateRefund,
  CANCEL_REASONS,
  getPartyCancelReason,
} from '@embossa/domain/cancellations.js';
import { calculateTotalCents } from '@embossa/domain/money.js';
import fc from 'fast-check';
import { assertProperty } from '../support/properties.js';

// 9:00 AM in New York, on the day that the clocks go forward.
const JOB = { status: 'scheduled', priceCents: 8000, windowStart: '2027-03-14T09:00-04:00' };

describe('the cancelReason', () => {
  test.each([
    ['just over 24 elapsed hours', '2027-03-13T07:59:59-05:00', 'client_cancelled'],
    ['exactly 24 elapsed hours', '2027-03-13T08:00-05:00', 'client_cancelled_late'],
    ['24.5 wall-clock but 23.5 elapsed hours', '2027-03-13T08:30-05:00', 'client_cancelled_late'],
  ])('of a client who cancels %s ahead', (_, now, expected) => {
    expect(getPartyCancelReason(JOB, 'client', now)).toBe(expected);
  });

  test('is never late for an Open job', () => {
    expect(getPartyCancelReason({ ...JOB, status: 'open' }, 'client', JOB.windowStart)).toBe(
      'client_cancelled',
    );
  });

  test('is never late for the notary', () => {
    expect(getPartyCancelReason(JOB, 'notary', JOB.windowStart)).toBe('notary_cancelled');
  });
});

describe('the refund', () => {
  test('leaves out the fee only after a late cancellation or an incomplete signing', () => {
    const feeKeepingReasons = Object.keys(CANCEL_REASONS).filter(
      (reason) => calculateRefund(JOB, reason).refundedCents === 8000,
    );

    expect(feeKeepingReasons).toEqual([
      'client_cancelled_late',
      'signer_absent',
      'signer_unidentified',
      'signer_unwilling',
    ]);
  });

  test.each([{ status: 'open' }, { isPaymentDue: true }])('is zero with no hold: %j', (fields) => {
    expect(calculateRefund({ ...JOB, ...fields }, 'client_cancelled_late')).toEqual({
      refundedCents: 0,
      keptCents: 0,
    });
  });

  test('and the amount kept add up to the hold', () => {
    const reasons = fc.constantFrom(...Object.keys(CANCEL_REASONS));
    assertProperty(
      fc.property(fc.integer({ min: 100, max: 500_000 }), reasons, (priceCents, reason) => {
        const { refundedCents, keptCents } = calculateRefund({ ...JOB, priceCents }, reason);

        expect(refundedCents + keptCents).toBe(calculateTotalCents(priceCents));
      }),
    );
  });
});

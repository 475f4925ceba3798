import {
  CONTACT_CLOSED_MESSAGE,
  getReadOnlyReason,
  isContactClosed,
} from '@embossa/domain/chat.js';

const COMPLETED_JOB = {
  viewerRole: 'client',
  status: 'completed',
  endedAt: '2027-03-01T12:00:00Z',
};

describe('getReadOnlyReason', () => {
  test('is null until 30 days after completion', () => {
    expect(getReadOnlyReason(COMPLETED_JOB, '2027-03-31T11:59:59Z')).toBeNull();
  });

  test('names the completion from 30 days after it', () => {
    expect(getReadOnlyReason(COMPLETED_JOB, '2027-03-31T12:00:00Z')).toMatch(/30 days ago/);
  });

  test('names a cancellation', () => {
    const job = { ...COMPLETED_JOB, status: 'cancelled' };

    expect(getReadOnlyReason(job, job.endedAt)).toBe('This job is cancelled.');
  });

  test("doesn't say who closed the contact", () => {
    const job = { ...COMPLETED_JOB, isContactClosed: true };

    expect(getReadOnlyReason(job, job.endedAt)).toBe(CONTACT_CLOSED_MESSAGE);
  });
});

test.each([
  ['scheduled', false],
  ['in_progress', false],
  ['completed', true],
])('for a blocked pair whose job is %s, isContactClosed is %s', (status, expected) => {
  expect(isContactClosed({ status }, { isBlocked: true, hasDeletedParty: false })).toBe(expected);
});

import { createScheduledJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { takeAction } from '../../support/tracking.js';

const server = setUpServer();

const requestCalendar = ({ client, job }) => client.get(`/jobs/${job.id}/calendar.ics`);

/** The file's content lines, unfolded as in RFC 5545. */
async function readCalendarLines(scenario) {
  const { text } = await requestCalendar(scenario).expect('Content-Type', /^text\/calendar/);
  return text.replaceAll('\r\n ', '').split('\r\n');
}

test('the calendar file has the appointment in UTC, with its address', async () => {
  const scenario = await createScheduledJob(server, {
    job: { windowStart: '2027-02-04T09:00:00-06:00' },
    offer: { proposedStart: '2027-02-04T10:30:00-06:00' },
  });

  expect(await readCalendarLines(scenario)).toEqual(
    expect.arrayContaining([
      'DTSTART:20270204T163000Z',
      'DTEND:20270204T173000Z',
      'SUMMARY:Notary signing: Power of Attorney',
      'LOCATION:1400 Juniper St\\, Austin\\, TX 78704',
    ]),
  );
});

test("the location of an in-person job is the notary's office", async () => {
  const scenario = await createScheduledJob(server, {
    job: { mode: 'in_person' },
    offer: { officeAddress: '2 Elm St 78701' },
  });

  expect(await readCalendarLines(scenario)).toContain('LOCATION:2 Elm St\\, Austin\\, TX 78701');
});

test('a new time replaces the same calendar event', async () => {
  const scenario = await createScheduledJob(server);
  const proposal = { appointmentAt: '2027-02-06T20:00:00Z' };
  await takeAction(scenario.client, scenario.job, 'new-time', proposal);
  await takeAction(scenario.notary, scenario.job, 'new-time/accept', proposal);

  expect(await readCalendarLines(scenario)).toEqual(
    expect.arrayContaining([`UID:${scenario.job.id}`, 'SEQUENCE:1', 'DTSTART:20270206T200000Z']),
  );
});

test.each([
  ['=SUM(A1)', '=SUM(A1)'],
  ['<b>x</b>', '<b>x</b>'],
  ['Will\r\nEND:VEVENT', 'Will END:VEVENT'],
  ['Poder; José, 委任状 \\n', 'Poder\\; José\\, 委任状 \\\\n'],
])('the document type %j stays plain text', async (documentType, expected) => {
  const scenario = await createScheduledJob(server, { job: { documentType } });

  expect(await readCalendarLines(scenario)).toContain(`SUMMARY:Notary signing: ${expected}`);
});

test('a cancelled job has no calendar file', async () => {
  const scenario = await createScheduledJob(server);
  await takeAction(scenario.client, scenario.job, 'cancel');

  expect((await requestCalendar(scenario)).status).toBe(404);
});

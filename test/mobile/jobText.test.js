import { addHours } from '@embossa/domain/instants.js';
import { replaceLocality } from '@embossa/mobile/utils/jobForm.js';
import { describeJobStatus } from '@embossa/mobile/utils/jobStatusText.js';
import { JOB } from './support/fixtures.js';

test.each([
  ['', ''],
  ['Dallas, TX 75201', ''],
  ['1400 Juniper St, Austin, TX 90012', '1400 Juniper St, '],
  ['1400 Juniper St austin tx', '1400 Juniper St, '],
  ['1400 Juniper St, Dallas, TX', '1400 Juniper St, '],
  ['12345 Austin Ave', '12345 Austin Ave, '],
  ['Mercy Clinic, 200 First St SW', 'Mercy Clinic, 200 First St SW, '],
])('"Use my location" keeps the street of "%s"', (typed, expectedStreet) => {
  const address = replaceLocality(typed, { city: 'Austin', state: 'TX', zip: '78701' });

  expect(address).toBe(`${expectedStreet}Austin, TX 78701`);
});

test('an arrival estimate from the day before no longer shows as on the way', () => {
  const job = { ...JOB, estimatedArrivalAt: addHours(JOB.appointmentAt, -24) };

  expect(describeJobStatus(job, addHours(JOB.appointmentAt, -3)).headline).toBe('Booked with Dana');
});

import { runSweeps } from '@embossa/dev/demo/index.js';
import { createDevDependencies, createDevServer } from '@embossa/dev/server/createDevServer.js';
import { addHours } from '@embossa/domain/instants.js';
import { listNotifications } from '../../support/accounts.js';
import { createClient, readBody } from '../../support/actors.js';
import { createOfferedJob, createScheduledJob, publishJob, readJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { sweepAt, takeAction } from '../../support/tracking.js';

const DAY_MINUTES = 24 * 60;

const server = setUpServer();

const countNotifications = (actors, type) =>
  Promise.all(actors.map(async (actor) => (await listNotifications(actor, type)).length));

async function sweepOnTwoServers() {
  const dependencies = await createDevDependencies(
    { ...server.config, port: 0 },
    { clock: server.clock },
  );
  const secondServer = await createDevServer(dependencies);
  await secondServer.listen();
  try {
    await Promise.all([server.runSweeps(), runSweeps(secondServer.context)]);
  } finally {
    await secondServer.close();
  }
}

describe('a reminder', () => {
  let client, notary, job;

  beforeEach(async () => {
    ({ client, notary, job } = await createScheduledJob(server));
  });

  test.each([
    ['first_reminder', DAY_MINUTES],
    ['final_reminder', 60],
  ])('(%s) reaches both parties %i minutes ahead, and no sooner', async (type, leadMinutes) => {
    await sweepAt(server, job.appointmentAt, -leadMinutes - 5);
    expect(await countNotifications([client, notary], type)).toEqual([0, 0]);

    await sweepAt(server, job.appointmentAt, -leadMinutes);
    expect(await countNotifications([client, notary], type)).toEqual([1, 1]);
  });

  test('is sent once when two servers sweep together', async () => {
    server.clock.setTime(addHours(job.appointmentAt, -24));

    await sweepOnTwoServers();

    expect(await countNotifications([client, notary], 'first_reminder')).toEqual([1, 1]);
  });

  test('follows a changed time', async () => {
    const proposal = { appointmentAt: addHours(job.appointmentAt, 30) };
    await takeAction(client, job, 'new-time', proposal);
    await takeAction(notary, job, 'new-time/accept', proposal);

    await sweepAt(server, job.appointmentAt, -60);
    expect(await countNotifications([client, notary], 'final_reminder')).toEqual([0, 0]);

    await sweepAt(server, proposal.appointmentAt, -60);
    expect(await countNotifications([client, notary], 'final_reminder')).toEqual([1, 1]);
  });

  test('missed during downtime gives way to the later one', async () => {
    await sweepAt(server, job.appointmentAt, -30);

    expect(await listNotifications(client, 'first_reminder')).toHaveLength(0);
    expect(await listNotifications(client, 'final_reminder')).toHaveLength(1);
  });

  test('is not sent for a cancelled job', async () => {
    await takeAction(client, job, 'cancel');

    await sweepAt(server, job.appointmentAt, -DAY_MINUTES);

    expect(await countNotifications([client, notary], 'first_reminder')).toEqual([0, 0]);
  });
});

describe('the no-offer nudge', () => {
  let client, job;

  beforeEach(async () => {
    client = await createClient(server);
    job = await publishJob(client, { leadHours: 48 });
  });

  test('comes when half the time to the window has gone, and no sooner', async () => {
    await sweepAt(server, job.createdAt, DAY_MINUTES - 5);
    expect(await readJob(client, job)).toMatchObject({ isOverdueForOffers: false });

    await sweepAt(server, job.createdAt, DAY_MINUTES);
    expect(await readJob(client, job)).toMatchObject({ isOverdueForOffers: true });
  });

  test('is sent once when two servers sweep together, and is never repeated', async () => {
    server.clock.setTime(addHours(job.createdAt, 24));

    await sweepOnTwoServers();
    await sweepAt(server, job.windowStart);

    expect(await listNotifications(client, 'no_offers')).toHaveLength(1);
  });

  test('follows an edited window', async () => {
    const windowStart = addHours(job.createdAt, 96);
    await readBody(
      client.patch(`/jobs/${job.id}`, { windowStart, windowEnd: addHours(windowStart, 4) }),
    );

    await sweepAt(server, job.createdAt, 2 * DAY_MINUTES - 5);
    expect(await listNotifications(client, 'no_offers')).toHaveLength(0);

    await sweepAt(server, job.createdAt, 2 * DAY_MINUTES + 5);
    expect(await listNotifications(client, 'no_offers')).toHaveLength(1);
  });

  test('is not sent for a job with an offer', async () => {
    const offered = await createOfferedJob(server);

    await sweepAt(server, offered.job.createdAt, DAY_MINUTES);

    expect(await countNotifications([client, offered.client], 'no_offers')).toEqual([1, 0]);
  });
});

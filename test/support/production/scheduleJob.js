import { readBody } from '../actors.js';
import { buildJobInput, makeOffer } from '../jobs.js';
import { SYSTEM_CLOCK } from './proxiedApi.js';

/** Signs up a client and a notary through `api`, and books a job between them. */
export async function scheduleJob(api) {
  const client = await api.signUp('client');
  const notary = await api.signUp('notary');
  const job = await readBody(client.post('/jobs', buildJobInput({ clock: SYSTEM_CLOCK })));
  const offer = await makeOffer(notary, job);
  const payment = await readBody(client.post(`/offers/${offer.id}/accept`));
  await api.submitProviderPage(payment.sheetUrl);
  await readBody(client.post(`/payments/${payment.id}/confirm`));
  return { job, parties: [client, notary] };
}

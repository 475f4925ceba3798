import { createCaller, createClient, createNotary } from './actors.js';
import { addDocument, buildPdf } from './files.js';
import { createOfferedJob, makeOffer, payForOffer } from './jobs.js';
import { connectSocket, sendMessage } from './sockets.js';

/** Text on the job that only its two parties may read. */
export const PRIVATE_TEXT = {
  street: '1400 Juniper St',
  arrivalDetails: 'Ask for Walter at the side gate',
  filename: 'last-will.pdf',
  fileContent: 'I leave everything to the cat',
  messageBody: 'The key is under the mat',
};

export const NOTES = 'Please bring a blue pen';

/** The two parties, and one caller for each kind of outsider. */
export const createCallers = async (server) => ({
  guest: createCaller(server),
  otherClient: await createClient(server, { displayName: 'Omar Reyes' }),
  otherNotary: await createNotary(server, { displayName: 'Priya Nair' }),
  declinedNotary: await createNotary(server, { displayName: 'Luis Ortega' }),
  client: await createClient(server),
  notary: await createNotary(server),
});

/** An Open job with a document, and with offers from `notary` and `declinedNotary`. */
export async function createPrivateOpenJob(server) {
  const callers = await createCallers(server);
  const { street, arrivalDetails, filename, fileContent } = PRIVATE_TEXT;
  const { job, offer } = await createOfferedJob(server, {
    ...callers,
    job: {
      address: `${street}, Austin, TX 78704`,
      arrivalDetails,
      notes: NOTES,
      budgetCents: 9000,
    },
  });
  const bytes = buildPdf({ text: fileContent });
  return {
    ...callers,
    job,
    offer,
    declinedOffer: await makeOffer(callers.declinedNotary, job, { priceCents: 9500 }),
    document: await addDocument(callers.client, job, { filename, bytes }),
  };
}

/** The same job, booked with `notary`, with its document attached to a chat message. */
export async function createPrivateScheduledJob(server) {
  const scenario = await createPrivateOpenJob(server);
  const { client, document, job, offer } = scenario;
  const payment = await payForOffer(client, offer);
  const connection = await connectSocket(client);
  const fields = { body: PRIVATE_TEXT.messageBody, attachmentId: document.id };
  const message = await sendMessage(connection, job, fields);
  connection.socket.disconnect();
  return { ...scenario, payment, message };
}

/** The strings of `values` that occur anywhere in `payload`. */
export const listLeaks = (payload, values) =>
  values.filter((value) => JSON.stringify(payload).includes(value));

import { fileURLToPath } from 'node:url';
import { terminateConnections } from '../databaseFaults.js';
import { createProxiedApi } from '../production/proxiedApi.js';
import { waitUntil } from '../waitUntil.js';
import { driveJob, sendUntilAnswered } from './driveJob.js';

const CONCURRENCY = 6;
const JOBS_PER_CONNECTION_CUT = 10;
const JOBS_PER_KILL = 25;
const SMS_FAILURE_INTERVAL = 5;
const START_TIMEOUT_MS = 90_000;

const SETTINGS = {
  PAYMENT_PROVIDER: fileURLToPath(new URL('unreliablePayments.js', import.meta.url)),
};

async function signUpParties(api) {
  const client = await api.signUp('client');
  const notary = await api.signUp('notary');
  const { setupUrl } = await sendUntilAnswered(() => notary.post('/me/payout-account'));
  await api.submitProviderPage(setupUrl);
  return { client, notary };
}

function injectSmsFailures(smsGateway) {
  let requestCount = 0;
  smsGateway.getStatus = () => {
    requestCount += 1;
    return requestCount % SMS_FAILURE_INTERVAL === 0 ? 503 : 202;
  };
}

const isMidInterval = (jobIndex, interval) => jobIndex % interval === Math.floor(interval / 2);

/** Drives `jobCount` jobs through two processes under faults, and leaves both running. */
export async function runSoak(deployment, jobCount) {
  // A connection cut can fail a start, which a process supervisor would repeat.
  const startProcess = () =>
    waitUntil(() => deployment.startProcess(SETTINGS).catch(() => null), START_TIMEOUT_MS);
  const starts = [startProcess(), startProcess()];
  const processes = await Promise.all(starts);
  const api = createProxiedApi(deployment, processes);
  const pairs = await Promise.all(Array.from({ length: CONCURRENCY }, () => signUpParties(api)));
  const records = [];
  const crashReports = [];

  async function replaceProcess(processIndex) {
    const { stop, logs, errorLines } = processes[processIndex];
    // Only a process that ended before the signal has an exit code.
    if ((await stop('SIGKILL')) !== null)
      crashReports.push(logs.find(({ msg }) => msg === 'shutting down') ?? errorLines);
    processes[processIndex] = await startProcess();
  }

  async function injectFault(jobIndex) {
    if (isMidInterval(jobIndex, JOBS_PER_CONNECTION_CUT))
      await terminateConnections(deployment.databaseUrl);
    if (isMidInterval(jobIndex, JOBS_PER_KILL)) {
      const processIndex = Math.floor(jobIndex / JOBS_PER_KILL) % processes.length;
      starts[processIndex] = starts[processIndex].then(() => replaceProcess(processIndex));
      await starts[processIndex];
    }
  }

  deployment.smsGateway.sendReceipt = api.sendSmsReceipt;
  injectSmsFailures(deployment.smsGateway);
  // The pairs share one iterator, so each fault arrives while the other pairs are mid-job.
  const jobIndexes = Array(jobCount).keys();
  await Promise.all(
    pairs.map(async (parties) => {
      for (const jobIndex of jobIndexes) {
        await injectFault(jobIndex);
        records.push(await driveJob(api, parties, jobIndex));
      }
    }),
  );
  deployment.smsGateway.getStatus = () => 202;
  await deployment.smsGateway.finishReceipts();
  return { records, processes, crashReports };
}

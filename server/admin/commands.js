import { emailField, idField, phoneField } from '@embossa/domain/schemas/fields.js';
import { Argument, Command, InvalidArgumentError } from 'commander';
import { createServer } from '../createServer.js';
import { ApiError } from '../errors.js';
import { requestDeletionAsOperator } from '../services/deletion/requests.js';
import { auditLedger } from '../services/operator/audit.js';
import { listCases, readCaseFile, settleCase } from '../services/operator/cases.js';
import {
  findAccounts,
  listOpenReports,
  reinstateAccount,
  resolveReport,
  suspendAccount,
} from '../services/operator/moderation.js';

function parseId(text) {
  const { data: id } = idField.safeParse(text.trim());
  if (!id) throw new InvalidArgumentError('Expected a UUID.');
  return id;
}

function parseContact(text) {
  const [name, field] = text.includes('@') ? ['email', emailField] : ['phone', phoneField];
  const { data: value } = field.safeParse(text);
  if (!value) throw new InvalidArgumentError('Expected a US phone number or an email address.');
  return { [name]: value };
}

async function runAudit(context) {
  const differences = await auditLedger(context);
  if (differences.length > 0) process.exitCode = 1;
  return { differenceCount: differences.length, differences };
}

/** The operator's command line. `loadDependencies()` returns the arguments of createServer. */
export function createAdminProgram(loadDependencies) {
  // Output is JSON, which escapes terminal control sequences in users' text.
  const createAction =
    (run) =>
    async (...commandArguments) => {
      const server = await createServer({
        ...(await loadDependencies()),
        logDestination: process.stderr,
      });
      try {
        const result = await run(server.context, ...commandArguments);
        console.log(result === undefined ? 'Done.' : JSON.stringify(result, null, 2));
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        console.error(error.message);
        process.exitCode = 1;
      } finally {
        await server.close();
      }
    };

  const program = new Command('npm run admin --');
  program
    .command('audit')
    .description('check jobs, payments and payouts against each other and the provider')
    .action(createAction(runAudit));
  program
    .command('reports')
    .description('list open reports with the reported content')
    .action(createAction(listOpenReports));
  program
    .command('resolve-report')
    .description('close a report')
    .argument('<reportId>', 'from "reports"', parseId)
    .option('--remove-content', 'also remove what was reported')
    .action(createAction(resolveReport));
  program
    .command('find-account')
    .description('list the accounts that use a phone number or email address')
    .argument('<phoneOrEmail>', 'as the person gave it', parseContact)
    .action(createAction(findAccounts));
  program
    .command('suspend')
    .description('sign an account out, withdraw its offers and cancel its jobs with a full refund')
    .argument('<userId>', 'the account', parseId)
    .action(createAction(suspendAccount));
  program
    .command('reinstate')
    .description('lift a suspension')
    .argument('<userId>', 'the account', parseId)
    .action(createAction(reinstateAccount));
  program
    .command('request-deletion')
    .description("request data deletion for someone who asks but can't sign in")
    .argument('<userId>', 'the account', parseId)
    .option('--forfeit-payouts', 'the notary gives up earnings that have no payout account')
    .action(createAction(requestDeletionAsOperator));
  program
    .command('cases')
    .description('list jobs that are disputed, left in progress or unpaid')
    .action(createAction(listCases));
  program
    .command('job')
    .description('show a job with its timeline, chat, documents and payments')
    .argument('<jobId>', 'the job', parseId)
    .action(createAction(readCaseFile));
  program
    .command('settle')
    .description('rule on a job that is disputed or left in progress')
    .argument('<jobId>', 'from "cases"', parseId)
    .addArgument(
      new Argument('<ruling>', 'refund everything, or charge the client').choices([
        'refund',
        'charge',
      ]),
    )
    .action(createAction(settleCase));
  return program;
}

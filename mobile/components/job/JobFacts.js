import { MODE_LABELS } from '@embossa/domain/catalog.js';
import { formatMoneyShort } from '@embossa/domain/money.js';
import { formatWindow } from '@embossa/domain/timeFormat.js';
import { Card } from '../common/Card.js';
import { Notice } from '../common/Notice.js';
import { ValueRow } from '../common/ValueRow.js';

export function JobFacts({ job, now }) {
  return (
    <Card title="Details">
      <ValueRow label="Document" value={job.documentType} />
      <ValueRow label="Signing" value={MODE_LABELS[job.mode]} />
      <ValueRow label="Window" value={formatWindow(job, now)} />
      <ValueRow label="Signers" value={job.signerCount} />
      <ValueRow label="Witnesses to bring" value={job.witnessCount || 'None'} />
      <ValueRow label="Language" value={job.language} />
      {job.budgetCents && (
        <ValueRow label="Budget" value={formatMoneyShort(job.budgetCents)} tone="success" />
      )}
      {job.status === 'open' && job.viewerRole !== 'client' && (
        <ValueRow label="Offers so far" value={job.offerCount || 'None'} />
      )}
      {job.viewerRole === 'bidder' && <ValueRow label="Posted by" value={job.client.displayName} />}
      {job.notes && <Notice icon="reader-outline" title="Notes" text={job.notes} />}
      {job.completion?.notes && (
        <Notice icon="create-outline" title="The notary's notes" text={job.completion.notes} />
      )}
    </Card>
  );
}

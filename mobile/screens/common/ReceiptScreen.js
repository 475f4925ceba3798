import { getDisputeDeadline } from '@embossa/domain/deadlines.js';
import { formatMoney } from '@embossa/domain/money.js';
import { formatLocality } from '@embossa/domain/text.js';
import { formatDateTime, formatDay } from '@embossa/domain/timeFormat.js';
import { Button } from '../../components/common/Button.js';
import { Card } from '../../components/common/Card.js';
import { Header } from '../../components/common/Header.js';
import { Hero } from '../../components/common/Hero.js';
import { Column, Row } from '../../components/common/Layout.js';
import { Notice } from '../../components/common/Notice.js';
import { StatusPill } from '../../components/common/Pill.js';
import { Screen, ScrollContent } from '../../components/common/Screen.js';
import { Seal } from '../../components/common/Seal.js';
import { Text } from '../../components/common/Text.js';
import { ValueRow } from '../../components/common/ValueRow.js';
import { useJobActionSheets } from '../../components/job/actions/useJobActionSheets.js';
import { JobLoader } from '../../components/job/JobLoader.js';
import { MoneyCard } from '../../components/job/MoneyCard.js';
import { colors } from '../../styles/theme.js';
import { canViewerAct, describeCancelReason, getOtherParty } from '../../utils/jobStatusText.js';
import { summarizeEarning, summarizePayment } from '../../utils/paymentText.js';

const DISPUTE_NOTICES = {
  open: {
    tone: 'warning',
    title: 'Dispute under review',
    text: "We'll tell you as soon as it is settled.",
  },
  refunded: { tone: 'success', title: 'Dispute settled', text: 'The charge was refunded in full.' },
  rejected: { title: 'Dispute settled', text: 'The charge stands.' },
};

function Receipt({ job, now }) {
  const { openAction, actionSheet } = useJobActionSheets([job], now);
  const isClient = job.viewerRole === 'client';
  const { timeZone } = job;
  return (
    <Screen header={<Header title="Receipt" />}>
      <ScrollContent>
        <Hero>
          <Row>
            <Column fill>
              <Text variant="eyebrow" color={colors.gold}>
                {isClient ? 'Your total' : 'You earned'}
              </Text>
              <Text variant="display" color={colors.onDark}>
                {formatMoney(
                  isClient ? summarizePayment(job).totalCents : summarizeEarning(job).cents,
                )}
              </Text>
              <Text variant="secondary" color={colors.onDarkMuted}>
                {formatDay(job.endedAt, timeZone, undefined, 'MMMM d, yyyy')}
              </Text>
            </Column>
            <Seal size={52} />
          </Row>
        </Hero>
        {job.disputeStatus && (
          <Notice icon="help-buoy-outline" {...DISPUTE_NOTICES[job.disputeStatus]} />
        )}
        <MoneyCard job={job} now={now} />
        <Card title={job.documentType} accessory={<StatusPill status={job.status} />}>
          {job.cancelReason && <Text variant="secondary">{describeCancelReason(job)}</Text>}
          <ValueRow label={isClient ? 'Notary' : 'Client'} value={getOtherParty(job).displayName} />
          <ValueRow label="Time" value={formatDateTime(job.appointmentAt, timeZone)} />
          <ValueRow label="Place" value={formatLocality(job.office ?? job)} />
          {job.completion && (
            <ValueRow label="Journal entries" value={job.completion.journalEntries} />
          )}
        </Card>
        {canViewerAct(job, 'dispute', now) && (
          <Notice
            icon="help-buoy-outline"
            title="Something wrong?"
            text={`You can dispute this until ${formatDateTime(getDisputeDeadline(job), timeZone)}.`}
          >
            <Button
              label="Dispute this charge"
              variant="secondary"
              isCompact
              needsNetwork
              onPress={() => openAction('dispute', job.id)}
            />
          </Notice>
        )}
      </ScrollContent>
      {actionSheet}
    </Screen>
  );
}

export function ReceiptScreen({ route }) {
  return (
    <JobLoader
      title="Receipt"
      jobId={route.params.jobId}
      isApplicable={(job) => job.endedAt && job.acceptedOfferId}
      Content={Receipt}
    />
  );
}

import { DISPUTE_HOURS } from '@embossa/domain/limits.js';
import { formatMoney } from '@embossa/domain/money.js';
import { formatCount } from '@embossa/domain/text.js';
import { ActionSheet } from '../../components/common/ActionSheet.js';
import { SectionHeading } from '../../components/common/Card.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { TabHeader } from '../../components/common/Header.js';
import { Notice } from '../../components/common/Notice.js';
import { PagedList } from '../../components/common/PagedList.js';
import { QueryFallback } from '../../components/common/QueryFallback.js';
import { Screen, ScrollContent } from '../../components/common/Screen.js';
import { TextButton } from '../../components/common/TextButton.js';
import { EarningsHero, WeeklyChart } from '../../components/notary/EarningsSummary.js';
import { PayoutCard } from '../../components/notary/PayoutCard.js';
import { PayoutSetupButton } from '../../components/notary/PayoutSetupButton.js';
import { useAuth } from '../../context/AuthContext.js';
import { useEarnings, usePayoutAccount, usePayouts } from '../../hooks/earnings.js';
import { useShareEarningsFile } from '../../hooks/files.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useNow } from '../../hooks/useNow.js';

function ExportButton({ years }) {
  const sheet = useDisclosure();
  const shareFile = useShareEarningsFile();
  const actions = [...years].reverse().map((year) => ({
    tile: 'document-text-outline',
    title: `${year} earnings`,
    detail: 'A CSV with notarial and travel amounts',
    onPress: () => shareFile.mutate(year),
  }));
  return (
    <>
      <TextButton variant="label" icon="download-outline" label="Export" onPress={sheet.open} />
      {sheet.isOpen && (
        <ActionSheet title="Export for taxes" actions={actions} onClose={sheet.close} />
      )}
    </>
  );
}

function EarningsOverview({ earnings }) {
  const { data: payoutAccount } = usePayoutAccount();
  const { heldCents, heldJobCount, weeks, years } = earnings;
  const hasEarned = years.length > 0;
  return (
    <>
      <EarningsHero earnings={earnings} />
      {heldJobCount > 0 && (
        <Notice
          tone="success"
          icon="lock-closed-outline"
          title={`${formatMoney(heldCents)} is held for ${formatCount(heldJobCount, 'coming job')}.`}
        />
      )}
      {payoutAccount?.isReady === false && (
        <Notice
          tone="warning"
          icon="wallet-outline"
          title="Where should we send your money?"
          text="Payouts stay pending until you have a payout account."
        >
          <PayoutSetupButton />
        </Notice>
      )}
      {hasEarned && <WeeklyChart weeks={weeks} />}
      <SectionHeading title="Payouts" accessory={hasEarned && <ExportButton years={years} />} />
    </>
  );
}

export function NotaryEarningsScreen({ navigation }) {
  const now = useNow();
  const { timeZone } = useAuth().user;
  const earningsQuery = useEarnings();
  const payouts = usePayouts();
  const findJobs = {
    label: 'Find nearby jobs',
    variant: 'soft',
    onPress: () => navigation.navigate('NearbyJobs'),
  };

  return (
    <Screen
      header={<TabHeader title="Earnings" />}
      offlineConsequence="These are your earnings as last seen."
    >
      {earningsQuery.data ? (
        <PagedList
          list={payouts}
          header={<EarningsOverview earnings={earningsQuery.data} />}
          renderItem={(payout) => <PayoutCard payout={payout} timeZone={timeZone} now={now} />}
          emptyState={
            <EmptyState
              icon="wallet-outline"
              title="No payouts yet"
              text={`You're paid your whole price ${DISPUTE_HOURS} hours after each signing.`}
              action={findJobs}
            />
          }
        />
      ) : (
        <ScrollContent>
          <QueryFallback query={earningsQuery} />
        </ScrollContent>
      )}
    </Screen>
  );
}

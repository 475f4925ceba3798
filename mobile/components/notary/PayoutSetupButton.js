import { usePayoutAccount, useStartPayoutSetup } from '../../hooks/earnings.js';
import { showErrorToast, showToast } from '../../utils/toasts.js';
import { Button } from '../common/Button.js';
import { ProviderSheet } from '../common/ProviderSheet.js';

export function PayoutSetupButton({ onReady }) {
  const account = usePayoutAccount();
  const setup = useStartPayoutSetup();

  async function finishSetup() {
    setup.reset();
    const { data } = await account.refetch();
    if (!data?.isReady) return;
    showToast({ title: 'Your payout account is ready', icon: 'wallet-outline' });
    onReady?.();
  }

  return (
    <>
      <Button
        label="Set up payouts"
        isCompact
        needsNetwork
        isLoading={setup.isPending}
        onPress={() => setup.mutate(undefined, { onError: showErrorToast })}
      />
      {setup.data && (
        <ProviderSheet
          title="Payout account"
          url={setup.data.setupUrl}
          returnUrl={setup.data.returnUrl}
          onClose={finishSetup}
        />
      )}
    </>
  );
}

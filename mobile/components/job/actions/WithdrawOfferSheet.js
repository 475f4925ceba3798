import { formatMoney } from '@embossa/domain/money.js';
import { useWithdrawOffer } from '../../../hooks/offers.js';
import { ConfirmSheet } from '../../common/ConfirmSheet.js';

export function WithdrawOfferSheet({ job: { ownOffer }, onClose }) {
  const withdrawOffer = useWithdrawOffer(ownOffer);
  return (
    <ConfirmSheet
      title={`Withdraw your ${formatMoney(ownOffer.priceCents)} offer?`}
      text="The client can no longer accept it. You can offer again while the job is open."
      confirmLabel="Withdraw"
      cancelLabel="Keep offer"
      isDestructive
      isLoading={withdrawOffer.isPending}
      error={withdrawOffer.error}
      onConfirm={() => withdrawOffer.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

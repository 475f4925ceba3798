import { FormScreen } from '../../components/common/FormScreen.js';
import { Intro } from '../../components/common/Intro.js';
import { CommissionFields } from '../../components/notary/CommissionFields.js';
import { useAuth } from '../../context/AuthContext.js';
import { useAccountForm } from '../../hooks/useAccountForm.js';

export function CommissionScreen() {
  const { commissionState, commissionNumber, commissionExpiry } = useAuth().user;
  const form = useAccountForm({ commissionState, commissionNumber, commissionExpiry });
  return (
    <FormScreen title="Commission" form={form}>
      <Intro
        icon="ribbon-outline"
        title="Your commission"
        text="Clients see this on your profile. You can make offers through the end of the expiry date."
      />
      <CommissionFields control={form.control} />
    </FormScreen>
  );
}

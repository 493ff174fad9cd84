import { View } from 'react-native';
import { useOnline } from '@/shared/api';
import { ActionButton, ActionError, Notice, OfflineNotice, toast, Txt } from '@/shared/components';
import { useAction } from '@/shared/hooks/useAction';
import { accents, flow } from '@/shared/theme';
import { useBillingStatus } from '../hooks/useBillingStatus';
import { billing } from '../services/billing';

export function PurchaseButton({ quiet }) {
  const online = useOnline();
  const check = useBillingStatus();
  const { status } = check;
  const purchase = useAction(async () => {
    await billing.purchasePro();
    toast('Pro is on');
  });

  if (status && !status.canPurchase) {
    return <Notice title="Purchase is unavailable" text="Pro cannot be bought in this version of the app." />;
  }
  return (
    <View style={flow.tight}>
      <OfflineNotice text="Reconnect to upgrade." />
      {online && <ActionError action={status ? purchase : check} />}
      <ActionButton
        quiet={quiet}
        label="Upgrade to Pro"
        color={accents.amber}
        busy={purchase.busy || (online && !status && !check.error)}
        disabled={!online || !status}
        onPress={purchase.run}
      />
      {status?.testOnly && (
        <Txt kind="small" centred>
          Test subscription. Nothing is charged.
        </Txt>
      )}
    </View>
  );
}

import { useState } from 'react';
import { useOnline } from '@/shared/api';
import { ActionButton, ActionError, confirm, ItemRow, Notice, OfflineNotice, Section, Tag } from '@/shared/components';
import { useAction } from '@/shared/hooks/useAction';
import { useClock } from '@/shared/hooks/useClock';
import { accents } from '@/shared/theme';
import { instantLabel } from '@/shared/utils/labels';
import { useProfile } from '@/storage';
import { useBillingStatus } from '../hooks/useBillingStatus';
import { useIsPro } from '../hooks/useIsPro';
import { billing } from '../services/billing';
import { PurchaseButton } from './PurchaseButton';

function Membership() {
  const online = useOnline();
  const { status } = useBillingStatus();
  const proUntil = useProfile((profile) => profile.proUntil);
  const timeZone = useClock((clock) => clock.timeZone);
  const [explanation, setExplanation] = useState(null);
  const leave = useAction(async () => {
    const { title, text, cancel } = await billing.cancelInfo();
    if (!cancel) setExplanation({ title, text });
    else if (await confirm({ title, message: text, action: 'End Pro', cancel: 'Keep Pro', danger: true }))
      await cancel();
  });

  return (
    <>
      <ItemRow
        title="You have Pro"
        detail={`Until ${instantLabel(proUntil, timeZone)}`}
        accent={accents.amber}
        badge={{ icon: 'Crown' }}
      >
        {status?.testOnly && <Tag text="Test subscription" color={accents.amber} />}
      </ItemRow>
      <OfflineNotice text="Reconnect to change your plan." />
      {online && <ActionError action={leave} />}
      {explanation ? (
        <Notice {...explanation} />
      ) : (
        <ActionButton quiet label="Cancel Pro" busy={leave.busy} disabled={!online} onPress={leave.run} />
      )}
    </>
  );
}

/** Profile's part: the plan, with upgrade or cancel. */
export function ProSettings() {
  const pro = useIsPro();
  return (
    <Section label="Your plan">
      {pro ? (
        <Membership />
      ) : (
        <>
          <ItemRow title="Free plan" detail="Pro adds the chat, weekly insights and priority support." />
          <PurchaseButton quiet />
        </>
      )}
    </Section>
  );
}

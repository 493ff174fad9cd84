import { ticketSchema } from '@wellness/core/schemas/support';
import { useState } from 'react';
import { UpgradeOffer, useIsPro } from '@/features/pro';
import { api, useOnline } from '@/shared/api';
import { ActionButton, ActionError, BottomPanel, ItemRow, OfflineNotice, TextField, toast } from '@/shared/components';
import { newId } from '@/shared/device/ids';
import { useAction } from '@/shared/hooks/useAction';
import { useForm } from '@/shared/hooks/useForm';
import { accents } from '@/shared/theme';
import { refreshProfile, useProfile } from '@/storage';

function SupportPanel({ onClose }) {
  const pro = useIsPro();
  const online = useOnline();
  const email = useProfile((profile) => profile.email);
  const form = useForm(ticketSchema, () => ({ id: newId(), subject: '', body: '' }));
  const send = useAction(async (ticket) => {
    try {
      await api.post('/support', ticket);
    } catch (error) {
      // Pro has lapsed. The fresh profile brings the offer, and the words wait behind it.
      if (error.code === 'pro_required') return refreshProfile();
      throw error;
    }
    onClose();
    return toast('Sent. We will answer by e-mail.');
  });
  const submit = form.submit(send.run);

  return (
    <BottomPanel
      title="Priority support"
      dirty={form.dirty}
      onClose={onClose}
      footer={pro && <ActionButton label="Send message" busy={send.busy} disabled={!online} onPress={submit} />}
    >
      {pro ? (
        <>
          <TextField label="Subject" {...form.field('subject')} />
          <TextField label="Message" multiline hint={`We will answer to ${email}.`} {...form.field('body')} />
          <OfflineNotice text="Reconnect to send this." />
          {online && <ActionError action={{ ...send, retry: submit }} />}
        </>
      ) : (
        <UpgradeOffer title="Support is part of Pro" detail="Write to us from the app and get an answer by e-mail." />
      )}
    </BottomPanel>
  );
}

export function SupportRow() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ItemRow
        title="Priority support"
        detail="Write to us, with Pro"
        accent={accents.blue}
        badge={{ icon: 'LifeBuoy' }}
        onPress={() => setOpen(true)}
      />
      {open && <SupportPanel onClose={() => setOpen(false)} />}
    </>
  );
}

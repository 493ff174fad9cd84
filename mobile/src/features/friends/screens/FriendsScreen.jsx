import { useState } from 'react';
import { useOnline } from '@/shared/api';
import {
  ActionError,
  AddRow,
  confirm,
  Notice,
  OfflineNotice,
  Page,
  RemoteView,
  Section,
  TextAction,
  Txt,
} from '@/shared/components';
import { copy } from '@/shared/copy';
import { useAction } from '@/shared/hooks/useAction';
import { useAutoRun } from '@/shared/hooks/useAutoRun';
import { accents } from '@/shared/theme';
import { useRemote } from '@/storage';
import { CodeCard } from '../components/CodeCard';
import { EnterCodePanel } from '../components/EnterCodePanel';
import { CheersForYou, FriendsRoutines } from '../components/FriendActivity';
import { FriendRow } from '../components/FriendRow';
import { acceptInvite, renewInviteCode } from '../services/invites';

function RenewCode({ onRenewed }) {
  const online = useOnline();
  const renew = useAction(() => renewInviteCode().then(onRenewed));
  async function ask() {
    const message = 'Invites that you have already sent stop working. Your friends stay.';
    if (await confirm({ title: 'Get a new invite code?', message, action: 'Get new code' })) renew.run();
  }
  return (
    <>
      <ActionError action={renew} />
      <TextAction icon="RotateCcw" label="Change my invite code" disabled={!online || renew.busy} onPress={ask} />
    </>
  );
}

function Circle({ invite, friends, cheers, routines, reload }) {
  const [entering, setEntering] = useState(false);
  return (
    <>
      <OfflineNotice text="Cheering and adding friends need a connection." />
      <CodeCard
        {...invite}
        label="Your invite code"
        lead={`Be my friend in ${copy.appName}, and we can cheer each other on.`}
        sendLabel="Share invite"
        accent={accents.pink}
      />
      <CheersForYou cheers={cheers} />
      <Section label="Your friends" right={String(friends.length)}>
        {friends.length === 0 && <Txt kind="soft">No friends yet. Share your invite, or enter a friend's code.</Txt>}
        {friends.map((friend) => (
          <FriendRow key={friend.id} friend={friend} onChanged={reload} />
        ))}
        <AddRow label="Enter a friend's code" onPress={() => setEntering(true)} />
      </Section>
      {friends.length > 0 && <FriendsRoutines routines={routines} />}
      <RenewCode onRenewed={reload} />
      {entering && <EnterCodePanel onAdded={reload} onClose={() => setEntering(false)} />}
    </>
  );
}

/** An invite link opens it with a `code`. */
export function FriendsScreen({ route }) {
  const online = useOnline();
  const remote = useRemote('/friends', { keep: true });
  const linked = useAction(({ code }) => acceptInvite(code).then(remote.reload));
  useAutoRun(linked, route.params);
  const stale = online && remote.data && remote.error;

  return (
    <Page back title="Friends" subtitle="Keep each other going.">
      {linked.error?.code === 'offline' ? (
        <Notice icon="Users" text="Your friend's invite is saved, and applies when you reconnect." />
      ) : (
        <ActionError action={linked} />
      )}
      {stale && <ActionError action={{ error: remote.error, retry: remote.reload }} />}
      <RemoteView remote={remote}>{(data) => <Circle {...data} reload={remote.reload} />}</RemoteView>
    </Page>
  );
}

import { useState } from 'react';
import { CodeCard } from '@/features/friends';
import { useOnline } from '@/shared/api';
import {
  ActionError,
  Notice,
  OfflineNotice,
  Page,
  RemoteView,
  SwitchRow,
  TextAction,
  toast,
} from '@/shared/components';
import { copy } from '@/shared/copy';
import { useAction } from '@/shared/hooks/useAction';
import { useAutoRun } from '@/shared/hooks/useAutoRun';
import { colors } from '@/shared/theme';
import { plural } from '@/shared/utils/labels';
import { useRecord } from '@/storage';
import { confirmRevoking, prepareShare, revokeShares, showToFriends } from '../services/shares';
import { routineAccent } from '../utils/describe';

function ShareControls({ share, navigation }) {
  const { code, link, name, kind, earlier } = share;
  const online = useOnline();
  // Friends see one version at most, so using the switch settles it for the earlier ones too.
  const [choice, setChoice] = useState(null);
  const earlierShown = choice === null && earlier.some((other) => other.showToFriends);
  const show = useAction(async (value) => {
    await showToFriends(code, value);
    setChoice(value);
  });
  const revoke = useAction(async () => {
    await revokeShares([share, ...earlier]);
    toast(`${name} is no longer shared.`);
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <>
      <OfflineNotice text="You can still send this code." />
      <CodeCard
        label="Share code"
        code={code}
        link={link}
        lead={`Try my ${kind} “${name}” in ${copy.appName}.`}
        sendLabel="Send code"
        accent={routineAccent(share)}
      />
      <SwitchRow
        label="Show to my friends"
        hint={
          earlierShown
            ? 'They see an earlier version. Turn this on to replace it.'
            : 'Lists it on their Friends screen.'
        }
        value={choice ?? share.showToFriends}
        onChange={show.run}
      />
      <ActionError action={show} />
      {earlier.length > 0 && (
        <Notice
          text={`You also share ${plural(earlier.length, 'earlier version')} of this routine.`}
          action={{ label: 'See your shares', onPress: () => navigation.replace('OwnShares') }}
        />
      )}
      <ActionError action={revoke} />
      <TextAction
        label="Stop sharing"
        color={colors.danger}
        disabled={!online || revoke.busy}
        onPress={async () => (await confirmRevoking(name)) && revoke.run()}
      />
    </>
  );
}

export function ShareRoutineScreen({ navigation, route }) {
  const routine = useRecord('routine', route.params.id);
  const [share, setShare] = useState();
  const prepare = useAction(async (id) => setShare({ ...routine, ...(await prepareShare(id)) }));
  useAutoRun(prepare, route.params.id);

  return (
    <Page
      back
      title={`Share ${(share ?? routine)?.name ?? 'a routine'}`}
      subtitle="Anyone with the code sees your name and can copy the whole routine as it is now. Later edits don't reach them."
    >
      <RemoteView remote={{ data: share, error: prepare.error, reload: prepare.retry }}>
        {() => <ShareControls share={share} navigation={navigation} />}
      </RemoteView>
    </Page>
  );
}

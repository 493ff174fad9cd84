import { shareCodeSchema } from '@wellness/core/schemas/social';
import { useState } from 'react';
import { useOnline } from '@/shared/api';
import { ActionButton, ActionError, Notice, OfflineNotice, Page, TextAction, TextField } from '@/shared/components';
import { useAction } from '@/shared/hooks/useAction';
import { useAutoRun } from '@/shared/hooks/useAutoRun';
import { useForm } from '@/shared/hooks/useForm';
import { useRecords } from '@/storage';
import { RoutineOutline } from '../components/RoutineOutline';
import { saveRoutine } from '../services/routineActions';
import { fetchShare } from '../services/shares';
import { reminderCount, routineAccent } from '../utils/describe';

const Offline = () => <OfflineNotice text="Importing needs a connection." />;

function SharePreview({ share: { id, from, snapshot }, onImported, onCancel }) {
  const online = useOnline();
  const hasCopy = Object.values(useRecords('routine')).some((routine) => routine.importedFromShareId === id);
  function accept() {
    saveRoutine({ ...snapshot, importedFromShareId: id });
    onImported();
  }
  return (
    <Page
      back
      title={snapshot.name}
      subtitle={`A ${snapshot.kind} shared ${from ? `by ${from}` : 'with you'}. Your copy is yours to change.`}
      action={<TextAction label="Other code" onPress={onCancel} />}
      footer={<ActionButton label="Add to Mine" color={routineAccent(snapshot)} disabled={!online} onPress={accept} />}
    >
      <Offline />
      {hasCopy && <Notice text="You have imported this before. Adding it makes a second copy." />}
      {reminderCount(snapshot) > 0 && (
        <Notice icon="Bell" text="Its meal reminders will ring for you every day. Edit your copy to change them." />
      )}
      <RoutineOutline routine={snapshot} />
    </Page>
  );
}

/** A share link, or a friend's routine, opens it with a `code`. */
export function ImportRoutineScreen({ navigation, route }) {
  const online = useOnline();
  const form = useForm(shareCodeSchema, { code: '' });
  const [share, setShare] = useState(null);
  const look = useAction(async ({ code }) => {
    form.set({ code });
    setShare(null);
    setShare(await fetchShare(code));
  });
  useAutoRun(look, route.params);
  const submit = form.submit(look.run);

  if (share) return <SharePreview share={share} onImported={navigation.goBack} onCancel={() => setShare(null)} />;
  return (
    <Page back title="Import a routine" subtitle="Enter the code that a friend sent, or paste their whole message.">
      <Offline />
      <TextField
        label="Share code"
        {...form.field('code')}
        onChange={(code) => {
          form.set({ code });
          if (look.error) look.clear();
        }}
        placeholder="Code, link or message"
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      {online && <ActionError action={look} />}
      <ActionButton label="Preview" busy={look.busy} disabled={!online} onPress={submit} />
    </Page>
  );
}

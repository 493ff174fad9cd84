import { LIMITS } from '@wellness/core/limits';
import { signUpSchema } from '@wellness/core/schemas/account';
import { api } from '@/shared/api';
import { ActionButton, ActionError, BottomPanel, OfflineNotice, TextField, toast } from '@/shared/components';
import { useAction } from '@/shared/hooks/useAction';
import { useForm } from '@/shared/hooks/useForm';
import { acceptUser } from '@/storage';

const schema = signUpSchema.pick({ password: true });

export function PasswordPanel({ onClose }) {
  const form = useForm(schema, { password: '' });
  const save = useAction(async (body) => {
    acceptUser((await api.post('/me/password', body)).user);
    onClose();
    toast('Password saved.');
  });
  const submit = form.submit(save.run);

  return (
    <BottomPanel
      title="Set a password"
      dirty={form.dirty}
      onClose={onClose}
      footer={<ActionButton label="Save password" busy={save.busy} onPress={submit} />}
    >
      <TextField
        label="New password"
        {...form.field('password')}
        hint={`At least ${LIMITS.passwordMin} characters. Your other devices will be signed out.`}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      {save.error ? <ActionError action={save} /> : <OfflineNotice text="A password can be set once you reconnect." />}
    </BottomPanel>
  );
}

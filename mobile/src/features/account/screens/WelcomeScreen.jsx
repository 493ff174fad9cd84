import { LIMITS } from '@wellness/core/limits';
import { signInSchema, signUpSchema } from '@wellness/core/schemas/account';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { api } from '@/shared/api';
import { ActionButton, ActionError, Notice, Page, Segments, TextAction, TextField, Txt } from '@/shared/components';
import { useAction } from '@/shared/hooks/useAction';
import { useForm } from '@/shared/hooks/useForm';
import { colors, flow, space } from '@/shared/theme';
import { BrandMark } from '../components/BrandMark';
import { LinkPanel } from '../components/LinkPanel';
import { WaitingLinkNotice } from '../components/WaitingLinkNotice';
import { startSession, useSession } from '../services/session';

const MODES = [
  { value: 'signup', label: 'New here' },
  { value: 'login', label: 'I have an account' },
];

export function WelcomeScreen() {
  const farewell = useSession((session) => session.farewell);
  const [mode, setMode] = useState(farewell ? 'login' : 'signup');
  const [panel, setPanel] = useState(null);
  const isNew = mode === 'signup';
  const form = useForm(isNew ? signUpSchema : signInSchema, { email: '', password: '' });

  const enter = useAction(async (credentials) => startSession(await api.post(`/auth/${mode}`, credentials)));
  const mail = useAction(async () => {
    const { data: email, error } = signInSchema.shape.email.safeParse(form.values.email);
    if (error) throw new Error('Enter your e-mail address first, and we will send the link there.');
    await api.post('/auth/magic', { email });
    setPanel({ sentTo: email });
  });
  const submit = form.submit((credentials) => {
    mail.clear();
    enter.run(credentials);
  });
  const sendLink = () => {
    enter.clear();
    mail.run();
  };

  return (
    <Page fullScreen>
      <View style={styles.intro}>
        <BrandMark />
        <Txt kind="hero">Small habits, kept daily.</Txt>
        <Txt kind="soft">Wellness Habit Builder keeps your streaks and reminds you on time, online or off.</Txt>
      </View>
      {farewell && <Notice text={farewell} />}
      <WaitingLinkNotice />
      <Segments label="Account" options={MODES} value={mode} onChange={setMode} />
      <TextField
        label="E-mail"
        {...form.field('email')}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        label="Password"
        {...form.field('password')}
        hint={isNew ? `At least ${LIMITS.passwordMin} characters.` : undefined}
        secureTextEntry
        autoCapitalize="none"
        autoComplete={isNew ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <ActionError action={enter} />
      <ActionError action={mail} />
      <ActionButton
        label={isNew ? 'Create account' : 'Sign in'}
        color={colors.done}
        busy={enter.busy}
        onPress={submit}
      />
      <ActionButton quiet icon="Mail" label="E-mail me a link" busy={mail.busy} onPress={sendLink} />
      <View style={[flow.wrap, styles.more]}>
        {!isNew && <TextAction label="Forgot password?" onPress={sendLink} />}
        <TextAction label="Paste a link" onPress={() => setPanel({})} />
      </View>
      {panel && <LinkPanel sentTo={panel.sentTo} onClose={() => setPanel(null)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 12, marginTop: space.md, marginBottom: space.sm },
  more: { justifyContent: 'space-evenly' },
});

import { codeMessage } from '@wellness/core/codes';
import { StyleSheet } from 'react-native';
import { ActionButton, ActionError, Card, Txt } from '@/shared/components';
import { shareText } from '@/shared/device/share';
import { useAction } from '@/shared/hooks/useAction';
import { presets, space } from '@/shared/theme';

/** A share or invite code, and the button that sends it in a message that begins with `lead`. */
export function CodeCard({ label, code, link, lead, sendLabel, accent }) {
  const send = useAction(() => shareText(codeMessage(lead, code, link)));
  return (
    <Card accent={accent}>
      <Txt kind="label" centred>
        {label}
      </Txt>
      <Txt selectable centred maxFontSizeMultiplier={1.2} style={styles.code}>
        {code}
      </Txt>
      <ActionError action={send} />
      <ActionButton icon="Share2" label={sendLabel} color={accent} onPress={send.run} />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { ...presets.number, fontSize: 28, lineHeight: 36, letterSpacing: 2, marginBottom: space.xs },
});

// What a screen shows in place of its content, or above it: loading, empty, error and offline.
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useOnline } from '../api';
import { copy } from '../copy';
import { colors, flow, space, surfaces } from '../theme';
import { ActionButton, TextAction } from './buttons';
import { Card } from './cards';
import { Icon } from './Icon';
import { Txt } from './Txt';

export function Busy({ label = 'Loading…' }) {
  return (
    <View style={[flow.centre, styles.busy]}>
      <ActivityIndicator color={colors.soft} size="large" aria-label={label} />
      <Txt kind="soft">{label}</Txt>
    </View>
  );
}

/** An empty place; the children are the buttons that fill it. */
export function Placeholder({ icon, title, detail, children }) {
  return (
    <Card style={styles.placeholder}>
      <View style={[surfaces.control, flow.centre, styles.emblem]}>
        <Icon name={icon} size={26} />
      </View>
      <Txt kind="heading" centred>
        {title}
      </Txt>
      <Txt kind="soft" centred>
        {detail}
      </Txt>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const TONES = {
  info: { color: colors.soft, icon: 'Info' },
  good: { color: colors.done, icon: 'Check' },
  warning: { color: colors.warning, icon: 'CircleAlert' },
  error: { color: colors.danger, icon: 'CircleAlert' },
};

/** A banner. `action` is `{ label, onPress }`. */
export function Notice({ tone = 'info', icon, title, text, action }) {
  const { color } = TONES[tone];
  return (
    <Card
      accent={tone === 'info' ? undefined : color}
      role={tone === 'error' ? 'alert' : undefined}
      style={styles.notice}
    >
      <Icon name={icon ?? TONES[tone].icon} size={18} color={color} />
      <View style={flow.fill}>
        {title ? (
          <Txt kind="smallStrong" color={colors.ink}>
            {title}
          </Txt>
        ) : null}
        {text ? <Txt kind="small">{text}</Txt> : null}
        {action && <TextAction {...action} color={tone === 'info' ? colors.ink : color} style={styles.noticeAction} />}
      </View>
    </Card>
  );
}

/** The failure of a useAction, with a retry where repeating it could help. */
export function ActionError({ action: { error, retry } }) {
  if (!error) return null;
  const passing = error.code === 'offline' || error.code === 'timeout' || error.status >= 500;
  return <Notice tone="error" title={error.message} action={passing ? { label: copy.retry, onPress: retry } : null} />;
}

/** Shown only while offline; `text` says what has to wait. */
export function OfflineNotice({ text }) {
  return useOnline() ? null : <Notice tone="warning" icon="CloudOff" title={copy.offline} text={text} />;
}

export function LoadFailure({ error, onRetry }) {
  const offline = error.code === 'offline';
  return (
    <Placeholder
      icon={offline ? 'CloudOff' : 'CircleAlert'}
      title={offline ? copy.offline : "That didn't load"}
      detail={offline ? copy.offlineDetail : error.message}
    >
      <ActionButton quiet label={copy.retry} onPress={onRetry} />
    </Placeholder>
  );
}

/** Renders `children(data)` for a useRemote, and its loading and failed states until then. */
export function RemoteView({ remote: { data, error, reload }, children }) {
  if (data !== undefined) return children(data);
  return error ? <LoadFailure error={error} onRetry={reload} /> : <Busy />;
}

const styles = StyleSheet.create({
  busy: { flexGrow: 1, paddingVertical: 56, gap: space.md },
  placeholder: { alignItems: 'center', padding: space.lg },
  emblem: { width: 60, height: 60, borderRadius: 30, marginBottom: space.xs },
  actions: { alignSelf: 'stretch', gap: space.sm, marginTop: space.sm },
  notice: { flexDirection: 'row', gap: 10, paddingVertical: 12 },
  noticeAction: { alignSelf: 'flex-start', justifyContent: 'flex-start', marginBottom: -space.sm },
});

import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, corners, flow, space, surfaces, TOUCH } from '../theme';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

/** The tall button. `quiet` is the outlined kind, for any action but a screen's main one. */
export function ActionButton({ label, icon, color = colors.ink, quiet, busy = false, disabled, style, ...rest }) {
  const ink = quiet ? color : colors.onBright;
  return (
    <Tap
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[flow.row, styles.action, quiet ? styles.quiet : { backgroundColor: color }, style]}
      {...rest}
    >
      {busy ? <ActivityIndicator color={ink} aria-hidden /> : icon && <Icon name={icon} color={ink} />}
      <Txt kind="strong" color={ink} centred style={styles.shrink}>
        {label}
      </Txt>
    </Tap>
  );
}

/** An icon in a circle; `fill` makes it solid. */
export function RoundButton({ icon, color = colors.ink, fill, bare, style, ...rest }) {
  return (
    <Tap style={[!bare && !fill && surfaces.control, styles.round, fill && { backgroundColor: fill }, style]} {...rest}>
      <Icon name={icon} color={fill ? colors.onBright : color} strokeWidth={fill ? 2.5 : 2} />
    </Tap>
  );
}

export function TextAction({ label, icon, color = colors.soft, style, ...rest }) {
  return (
    <Tap label={label} style={[flow.row, styles.text, style]} {...rest}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Txt kind="strong" color={color} style={styles.textLabel}>
        {label}
      </Txt>
    </Tap>
  );
}

export function AddRow({ label, icon = 'Plus', ...rest }) {
  return <TextAction label={label} icon={icon} style={styles.add} {...rest} />;
}

const styles = StyleSheet.create({
  action: { minHeight: 56, paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: corners.lg },
  quiet: { borderWidth: 1.5, borderColor: colors.lineStrong },
  shrink: { flexShrink: 1 },
  round: { width: TOUCH, height: TOUCH, borderRadius: corners.round, alignItems: 'center' },
  text: { flexShrink: 1, minWidth: TOUCH, gap: 6 },
  textLabel: { fontSize: 15, flexShrink: 1 },
  add: {
    minHeight: 56,
    borderRadius: corners.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.lineStrong,
  },
});

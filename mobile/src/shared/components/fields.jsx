// Form controls. Each takes `value`, `onChange(value)` and `error`, as useForm's `field` supplies them.
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, corners, faces, flow, space, surfaces, TOUCH } from '../theme';
import { RoundButton } from './buttons';
import { Tap } from './Tap';
import { Txt } from './Txt';

/** The label above a control, and its error or hint below. */
export function Field({ label, hint, error, style, children }) {
  return (
    <View style={[flow.tight, style]}>
      <Txt kind="label">{label}</Txt>
      {children}
      {error ? (
        <Txt kind="small" role="alert" color={colors.danger}>
          {error}
        </Txt>
      ) : (
        hint && <Txt kind="small">{hint}</Txt>
      )}
    </View>
  );
}

export function TextField({ label, hint, error, value, onChange, style, ...input }) {
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        placeholderTextColor={colors.faint}
        keyboardAppearance="dark"
        style={[
          surfaces.control,
          styles.input,
          input.multiline && styles.multiline,
          focused && { borderColor: colors.ink },
          error && { borderColor: colors.danger },
        ]}
        {...input}
      />
    </Field>
  );
}

/** A whole number, stepped or typed. While the box is empty the value is null. */
export function Counter({ label, hint, error, value, onChange, min, max, step = 1, accent = colors.ink, style }) {
  const stepBy = (amount) => () => onChange(Math.min(max, Math.max(min, (value ?? 0) + amount)));
  const type = (text) => {
    const digits = text.replace(/\D/g, '');
    onChange(digits === '' ? null : Number(digits));
  };
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View style={[surfaces.control, flow.row, error && { borderColor: colors.danger }]}>
        <RoundButton
          bare
          icon="Minus"
          label={`Decrease ${label.toLowerCase()}`}
          disabled={value <= min}
          onPress={stepBy(-step)}
        />
        <TextInput
          aria-label={label}
          inputMode="numeric"
          keyboardAppearance="dark"
          selectTextOnFocus
          maxLength={6}
          value={String(value ?? '')}
          onChangeText={type}
          style={[flow.fill, styles.count, { color: accent }]}
        />
        <RoundButton
          bare
          icon="Plus"
          label={`Increase ${label.toLowerCase()}`}
          disabled={value >= max}
          onPress={stepBy(step)}
        />
      </View>
    </Field>
  );
}

/** One of a few. `options` are `{ value, label }`. */
export function Segments({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={[surfaces.control, styles.segments]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && { backgroundColor: colors.lineStrong }]}
          >
            <Txt kind="smallStrong" color={chosen ? colors.ink : colors.soft} centred style={styles.optionText}>
              {option.label}
            </Txt>
          </Tap>
        );
      })}
    </View>
  );
}

/** A choice that is on or off; lay several out with `flow.wrap`. */
export function Pill({ text, selected, accent = colors.ink, role = 'checkbox', style, ...rest }) {
  return (
    <Tap
      role={role}
      aria-checked={selected}
      style={[surfaces.control, styles.pill, selected && { backgroundColor: accent, borderColor: accent }, style]}
      {...rest}
    >
      <Txt kind="smallStrong" color={selected ? colors.onBright : colors.soft} style={styles.optionText}>
        {text}
      </Txt>
    </Tap>
  );
}

export function SwitchRow({ label, hint, value, onChange }) {
  return (
    <Tap
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[surfaces.control, flow.row, styles.switchRow]}
    >
      <View style={flow.fill}>
        <Txt>{label}</Txt>
        {hint ? <Txt kind="small">{hint}</Txt> : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 50,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    color: colors.ink,
    fontFamily: faces.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  count: {
    minHeight: 48,
    textAlign: 'center',
    fontFamily: faces.mono,
    fontSize: 20,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.line,
  },
  segments: { flexDirection: 'row', flexWrap: 'wrap', padding: 3 },
  segment: { flexGrow: 1, minWidth: '24%', paddingHorizontal: space.sm, borderRadius: corners.md - 3 },
  optionText: { fontSize: 14 },
  pill: { minWidth: TOUCH, alignItems: 'center', paddingHorizontal: space.md, borderRadius: corners.round },
  switchRow: { gap: space.md, paddingHorizontal: space.md, paddingVertical: 12 },
  track: { width: 48, padding: 3, borderRadius: corners.round, backgroundColor: colors.lineStrong },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.done },
  thumb: { width: 24, height: 24, borderRadius: corners.round, backgroundColor: colors.ink },
});

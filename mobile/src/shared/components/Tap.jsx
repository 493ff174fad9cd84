import { Pressable, StyleSheet } from 'react-native';
import { pressHaptic } from '../device/haptics';
import { TOUCH } from '../theme';

/** The base of every control: a role, a thumb-sized target, pressed feedback and a light haptic. */
export function Tap({ label, role = 'button', disabled = false, onPress, style, ...rest }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => {
        pressHaptic();
        onPress();
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});

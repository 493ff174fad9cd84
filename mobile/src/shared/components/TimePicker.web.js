import { useState } from 'react';
import { colors, corners, faces, space, TOUCH } from '../theme';

const style = {
  minHeight: TOUCH,
  boxSizing: 'border-box',
  padding: `0 ${space.md}px`,
  border: `1px solid ${colors.line}`,
  borderRadius: corners.md,
  background: colors.raised,
  color: colors.ink,
  fontFamily: faces.mono,
  fontSize: 16,
};

export function TimePicker({ label, value, onChange }) {
  // The browser reports a half-typed time as empty; the last whole one stands meanwhile.
  const [partial, setPartial] = useState(false);
  function change({ target }) {
    setPartial(target.value === '');
    if (target.value) onChange(target.value);
  }
  return (
    <input
      type="time"
      aria-label={label}
      value={partial ? '' : value}
      onChange={change}
      onBlur={() => setPartial(false)}
      style={style}
    />
  );
}

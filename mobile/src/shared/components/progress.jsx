import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, corners, flow, space } from '../theme';
import { Txt } from './Txt';

const clamp = (share) => Math.min(1, Math.max(0, share || 0));

/** `share` is 0 to 1; the children sit in the middle. */
export function Ring({ share, size, thickness = 10, color = colors.done, track = colors.track, children }) {
  const middle = size / 2;
  const circle = { cx: middle, cy: middle, r: middle - thickness / 2, strokeWidth: thickness, fill: 'none' };
  const length = 2 * Math.PI * circle.r;
  return (
    <View style={[flow.centre, { width: size, height: size }]}>
      <View aria-hidden style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={track} />
          {share > 0 && (
            <Circle
              {...circle}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[length * clamp(share), length]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

export function Meter({ share, label, color = colors.done }) {
  const percent = Math.round(clamp(share) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.meter}
    >
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: color }} />
    </View>
  );
}

/** `bars` are `{ label, share, description, current? }`. */
export function Bars({ bars, color = colors.done, height = 44 }) {
  return (
    <View style={styles.bars}>
      {bars.map(({ label, share, description, current }) => (
        <View key={description} accessible role="img" aria-label={description} style={[flow.fill, styles.bar]}>
          <View style={[styles.well, { height }]}>
            <View style={[styles.level, { height: height * clamp(share), backgroundColor: color }]} />
          </View>
          <Txt kind="micro" color={current ? colors.ink : colors.faint} centred>
            {label}
          </Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  arc: { ...StyleSheet.absoluteFillObject, transform: [{ rotate: '-90deg' }] },
  meter: { height: 6, borderRadius: corners.round, overflow: 'hidden', backgroundColor: colors.track },
  bars: { flexDirection: 'row', gap: 6 },
  bar: { gap: space.xs },
  well: { justifyContent: 'flex-end', overflow: 'hidden', borderRadius: corners.sm, backgroundColor: colors.raised },
  level: { borderRadius: corners.sm },
});

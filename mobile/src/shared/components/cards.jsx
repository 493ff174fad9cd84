import { StyleSheet, View } from 'react-native';
import { colors, corners, flow, space, surfaces, tint } from '../theme';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

const washed = (accent) => accent && { backgroundColor: tint(accent, 0.11), borderColor: tint(accent, 0.24) };

/** `accent` tints it; `onPress` makes it a button. */
export function Card({ accent, style, ...rest }) {
  const Frame = rest.onPress ? Tap : View;
  return <Frame style={[surfaces.card, styles.card, washed(accent), style]} {...rest} />;
}

/** A round badge holding an `icon`, an `emoji` or a short `text`. */
export function Badge({ accent = colors.ink, icon, emoji, text, size = 44 }) {
  const ground = { width: size, height: size, backgroundColor: emoji ? tint(accent, 0.24) : accent };
  return (
    <View aria-hidden style={[flow.centre, styles.badge, ground]}>
      {icon ? (
        <Icon name={icon} size={size * 0.48} color={colors.onBright} />
      ) : (
        <Txt
          kind={emoji ? 'body' : 'number'}
          allowFontScaling={false}
          color={emoji ? colors.ink : colors.onBright}
          style={{ fontSize: size * 0.46, lineHeight: size * 0.62 }}
        >
          {emoji ?? text}
        </Txt>
      )}
    </View>
  );
}

/** A list row: badge, title, detail, and `right` or a chevron. `right` holds controls only without `onPress`. */
export function ItemRow({ title, detail, badge, accent, right, children, style, ...rest }) {
  return (
    <Card accent={accent} style={[styles.item, style]} {...rest}>
      {badge && <Badge accent={accent} {...badge} />}
      <View style={[flow.fill, styles.itemText]}>
        <Txt kind="strong">{title}</Txt>
        {detail ? <Txt kind="small">{detail}</Txt> : null}
        {children}
      </View>
      {right ?? (rest.onPress && <Icon name="ChevronRight" color={colors.soft} />)}
    </Card>
  );
}

/** A small uppercase label over a group; `right` is a count or a TextAction. */
export function Section({ label, right, children }) {
  return (
    <View style={styles.section}>
      <View style={flow.row}>
        <Txt kind="label" role="heading" aria-level={2} style={flow.fill}>
          {label}
        </Txt>
        {typeof right === 'string' ? <Txt kind="smallStrong">{right}</Txt> : right}
      </View>
      {children}
    </View>
  );
}

/** `tiles` are `{ label, value, color? }`. */
export function StatTiles({ tiles }) {
  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, value, color }) => (
        <Card key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
          <Txt kind="number" color={color}>
            {value}
          </Txt>
          <Txt kind="micro" centred>
            {label}
          </Txt>
        </Card>
      ))}
    </View>
  );
}

/** A status in a word or two. */
export function Tag({ text, color = colors.soft }) {
  return (
    <View style={[styles.tag, washed(color)]}>
      <Txt kind="micro" color={color}>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  badge: { borderRadius: corners.round },
  item: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 14 },
  itemText: { gap: 2 },
  section: { gap: 10, marginTop: space.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flex: 1, minWidth: 80, alignItems: 'center', gap: 2, paddingHorizontal: space.xs, paddingVertical: 14 },
  tag: {
    alignSelf: 'flex-start',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: corners.round,
  },
});

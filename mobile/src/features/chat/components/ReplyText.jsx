import { StyleSheet, View } from 'react-native';
import { Txt } from '@/shared/components';
import { colors, faces, flow, space } from '@/shared/theme';
import { formatReply } from '../utils/replyFormat';

export function ReplyText({ text }) {
  return (
    <View style={styles.blocks}>
      {formatReply(text).map(({ spans, marker, nested, spaced }, index) => (
        <View key={index} style={[styles.block, spaced && styles.spaced, nested && styles.nested]}>
          {marker && (
            <Txt color={colors.soft} style={marker.length > 1 && styles.number}>
              {marker}
            </Txt>
          )}
          <Txt selectable style={styles.words}>
            {spans.map((span, place) =>
              span.bold ? (
                <Txt key={place} style={styles.bold}>
                  {span.text}
                </Txt>
              ) : (
                span.text
              ),
            )}
          </Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: 6 },
  block: { ...flow.row, alignItems: 'flex-start' },
  spaced: { marginTop: 6 },
  nested: { marginLeft: space.md },
  number: { minWidth: 16, fontVariant: ['tabular-nums'] },
  words: { flexShrink: 1, minWidth: 0 },
  bold: { fontFamily: faces.bold },
});

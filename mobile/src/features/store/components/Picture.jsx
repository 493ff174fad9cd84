import { Image, StyleSheet, View } from 'react-native';
import { mediaAddress } from '@/shared/api';
import { Icon } from '@/shared/components';
import { colors, flow } from '@/shared/theme';

/** A square product picture, over a mark that shows while it loads or if it cannot. */
export function Picture({ url, label, style }) {
  return (
    <View
      {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      style={[flow.centre, styles.frame, style]}
    >
      <Icon name="ShoppingBag" size={24} color={colors.lineStrong} />
      {url ? <Image source={{ uri: mediaAddress(url) }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, overflow: 'hidden', backgroundColor: colors.raised },
});

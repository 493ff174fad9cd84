import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tap } from '@/shared/components';
import { colors, corners, flow } from '@/shared/theme';
import { Picture } from './Picture';

/** The variant's picture, with thumbnails of any that belong to no variant. */
export function Gallery({ product: { name, images, variants }, variant }) {
  const [chosen, setChosen] = useState(null);
  const others = images.filter((url) => !variants.some(({ image }) => image === url));
  const shown = others.includes(chosen) ? chosen : variant.image;
  return (
    <View style={flow.tight}>
      <Picture url={shown} label={name} style={styles.large} />
      {others.length > 0 && (
        <View role="radiogroup" aria-label="Pictures" style={flow.wrap}>
          {[variant.image, ...others].map((url, index) => (
            <Tap
              key={url}
              role="radio"
              label={`Picture ${index + 1}`}
              aria-checked={url === shown}
              onPress={() => setChosen(url)}
            >
              <Picture url={url} style={[styles.thumbnail, url === shown && { borderColor: colors.ink }]} />
            </Tap>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  large: { aspectRatio: 8 / 7, borderRadius: corners.lg },
  thumbnail: { width: 56, borderRadius: corners.sm, borderWidth: 2, borderColor: colors.line },
});

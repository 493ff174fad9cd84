import { Text } from 'react-native';
import { presets } from '../theme';

const HEADINGS = { hero: 1, title: 1 };

/** All text. `kind` names a preset of the theme. */
export function Txt({ kind = 'body', color, centred, style, ...rest }) {
  const level = HEADINGS[kind];
  return (
    <Text
      {...(level && { role: 'heading', 'aria-level': level, maxFontSizeMultiplier: 1.4 })}
      style={[presets[kind], color && { color }, centred && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}

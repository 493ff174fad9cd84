// The browser resizes the page for its keyboard, so plain views do, and reanimated stays unloaded.
export { View as KeyboardInset, ScrollView as KeyboardScroll } from 'react-native';

export const messageBoxStyle = { fieldSizing: 'content' };

/** Enter sends where there is a mouse, and so most likely a Shift key for new lines. */
export const messageBoxProps = (onSend) => ({
  rows: 1,
  onKeyPress(event) {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    if (!window.matchMedia('(pointer: fine)').matches) return;
    event.preventDefault();
    onSend();
  },
});

// The web's 'on-drag' takes the focus at any scroll, even the one that follows a reply.
export const DISMISS_ON_DRAG = 'none';

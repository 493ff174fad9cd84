// The browser resizes the page for its keyboard, so plain views do, and reanimated stays unloaded.
export { View as KeyboardInset, ScrollView as KeyboardScroll } from 'react-native';

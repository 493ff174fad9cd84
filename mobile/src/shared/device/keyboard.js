export {
  KeyboardAvoidingView as KeyboardInset,
  KeyboardAwareScrollView as KeyboardScroll,
} from 'react-native-keyboard-controller';

// A phone's multiline box grows by itself, and its return key starts a new line.
export const messageBoxStyle = null;
export const messageBoxProps = () => ({});

export const DISMISS_ON_DRAG = 'on-drag';

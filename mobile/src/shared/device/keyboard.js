export {
  KeyboardAvoidingView as KeyboardInset,
  KeyboardAwareScrollView as KeyboardScroll,
} from 'react-native-keyboard-controller';

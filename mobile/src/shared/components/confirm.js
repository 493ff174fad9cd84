import { Alert } from 'react-native';

/** Resolves to whether the person agreed. */
export function confirm({ title, message, action, cancel = 'Cancel', danger = false }) {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancel, style: 'cancel', onPress: () => resolve(false) },
        { text: action, style: danger ? 'destructive' : 'default', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

/** The platform draws its own alerts; the web twin needs a place for them. */
export const ConfirmHost = () => null;

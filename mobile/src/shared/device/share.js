import { Share } from 'react-native';

/** Opens the platform's share sheet. */
export const shareText = (message) => Share.share({ message });

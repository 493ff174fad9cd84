import * as Haptics from 'expo-haptics';

// A phone with no motor rejects; there is nothing to tell its owner.
const ignore = () => {};

export const pressHaptic = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore);
export const successHaptic = () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore);

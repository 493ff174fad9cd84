export { followDeviceSettings } from './services/deviceSettings';
export { endSession, followOtherTabs, restoreSession, signInAfresh, useSession } from './services/session';
export { handToOpenPanel, redeemSignInLink } from './services/signInLink';

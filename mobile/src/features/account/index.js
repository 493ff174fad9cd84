export { followDeviceSettings } from './services/deviceSettings';
export { endSession, restoreSession, useSession } from './services/session';
export { redeemSignInLink } from './services/signInLink';

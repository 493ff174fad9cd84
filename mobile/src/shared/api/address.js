/** Why the app cannot use an address, or null. Personal data must be encrypted in transit. */
export function addressProblem(address, isRelease) {
  if (!address) return 'This build has no server address. Set EXPO_PUBLIC_API_URL and build it again.';
  if (isRelease && !/^https:\/\//i.test(address))
    return `A release build needs an https server address, not ${address}.`;
  return null;
}

export const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? '').trim().replace(/\/+$/, '');
export const API_URL_PROBLEM = addressProblem(API_URL, !__DEV__);

// The API serves the web build itself, and insists on https outside local mode.
export const API_URL = (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || window.location.origin;
export const API_URL_PROBLEM = null;

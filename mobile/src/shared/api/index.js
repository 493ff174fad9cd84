export { API_URL, API_URL_PROBLEM } from './address';
export { api, setSigner } from './client';
export { onReconnect, useConnection, useOnline } from './connection';
export { ApiError } from './errors';
export { mediaAddress } from './media';
export { startConnectionMonitor } from './monitor';

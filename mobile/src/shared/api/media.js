import { API_URL } from './address';

/** An editor names a file by its path on our server, or by an https address. */
export const mediaAddress = (url) => (url.startsWith('/') ? API_URL + url : url);

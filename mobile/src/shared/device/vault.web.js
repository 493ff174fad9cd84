// Browsers have no secure store; localStorage is private to the server's origin.
const KEY = 'whb:session';

export const vault = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  clear: async () => localStorage.removeItem(KEY),
};

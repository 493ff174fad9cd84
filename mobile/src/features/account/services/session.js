import { create } from 'zustand';
import { api, setSigner } from '@/shared/api';
import { vault } from '@/shared/device/vault';
import { acceptUser, clearOtherAccounts, closeAccount, openAccount, useSynced } from '@/storage';
import { createSigner, readSignIn, writeSignIn } from './signer';

/** `status` is starting, unreadable, out or in. `farewell` tells Welcome why it is showing. */
export const useSession = create(() => ({ status: 'starting', userId: null, farewell: null }));

let signer = null;

function adopt(signIn) {
  signer?.end();
  signer = createSigner(signIn, {
    onExpired: () =>
      endSession({
        erase: false,
        farewell:
          'Your sign-in has expired. Your changes are safe; sign in again to send them and restart your reminders.',
      }),
    onUnsaved: () => useSynced.setState({ unsaved: true }),
  });
  setSigner(signer);
}

async function begin(signIn) {
  adopt(signIn);
  await openAccount(signIn.user);
  useSession.setState({ status: 'in', userId: signIn.user.id, farewell: null });
}

export async function restoreSession() {
  try {
    const signIn = await readSignIn();
    if (signIn) await begin(signIn);
    else useSession.setState({ status: 'out' });
  } catch {
    // The secure store can refuse while the phone is locked; that is no sign-out.
    useSession.setState({ status: 'unreadable' });
  }
}

/** Takes the answer of any sign-in route. */
export async function startSession(signIn) {
  const { userId } = useSession.getState();
  if (userId && userId !== signIn.user.id) await endSession({ erase: false });
  await clearOtherAccounts(signIn.user.id);
  await writeSignIn(signIn);
  if (userId === signIn.user.id) {
    adopt(signIn);
    acceptUser(signIn.user);
  } else await begin(signIn);
}

/** Offline this cannot reach the server, and the forgotten token lapses by itself. */
export const revokeSignIn = (refreshToken) =>
  api.post('/auth/logout', { refreshToken }, { signer: null }).catch(() => {});

/** With `erase` the account's data leaves the device; without, it waits for the next sign-in. */
export async function endSession({ erase, farewell = null }) {
  const { userId } = useSession.getState();
  if (!signer) return;
  signer.end();
  revokeSignIn(signer.refreshToken());
  signer = null;
  setSigner(null);
  useSession.setState({ status: 'starting', userId: null });
  try {
    await closeAccount({ erase });
    // Another tab may have signed in to another account meanwhile.
    if ((await readSignIn())?.user.id === userId) await vault.clear();
  } finally {
    useSession.setState({ status: 'out', farewell });
  }
}

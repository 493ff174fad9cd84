import { api } from '@/shared/api';
import { toast } from '@/shared/components';
import { acceptUser, settleCode } from '@/storage';

/** An account has no name until it finishes onboarding. */
export const friendName = (displayName) => displayName || 'A new member';

export async function acceptInvite(code) {
  const { friend, isNew } = await settleCode('invite', code, api.post('/invites/accept', { code }));
  toast(`You and ${friendName(friend.displayName)} are ${isNew ? 'now' : 'already'} friends.`);
}

export async function renewInviteCode() {
  acceptUser((await api.post('/invites/reset')).user);
}

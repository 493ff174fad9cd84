import { api } from '@/shared/api';
import { confirm } from '@/shared/components';
import { settleCode, syncNow } from '@/storage';

const sharesOf = async (routineId) =>
  (await api.get('/shares')).shares.filter((share) => share.routineId === routineId);

/** The share of a routine as it is now, made if there is none, and the `earlier` ones that still work. */
export async function prepareShare(routineId) {
  // The server takes its snapshot from its own copy.
  await syncNow();
  const shares = await sharesOf(routineId);
  const share = shares.find(({ current }) => current) ?? (await api.post('/shares', { routineId }));
  return { showToFriends: false, ...share, earlier: shares.filter((other) => other !== share) };
}

export const fetchShare = (code) => settleCode('share', code, api.get(`/shares/${code}`));

export const showToFriends = (code, shown) => api.patch(`/shares/${code}`, { showToFriends: shown });

export const revokeShares = (shares) => Promise.all(shares.map(({ code }) => api.delete(`/shares/${code}`)));

export const confirmRevoking = (name) =>
  confirm({
    title: `Stop sharing ${name}?`,
    message: 'Nobody new can import it. Copies that people already have stay theirs.',
    action: 'Revoke',
    danger: true,
  });

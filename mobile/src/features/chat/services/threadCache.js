// Recently opened threads, for reading offline. Both limits keep it well clear of the room that habits need.
import { readKept, writeKept } from '@/storage';
import { newestWithin } from '../utils/messageLists';

export const CACHED_THREADS = 10;
export const CACHED_CHARACTERS = 30_000;

const RECENT = 'cache:chat:recent';
const threadKey = (threadId) => `cache:chat:thread:${threadId}`;

const readRecent = async () => (await readKept(RECENT)) ?? [];

export const readCachedThread = (threadId) => readKept(threadKey(threadId));

export async function cacheThread(threadId, conversation) {
  writeKept(threadKey(threadId), newestWithin(conversation, CACHED_CHARACTERS));
  const recent = [...new Set([threadId, ...(await readRecent())])];
  for (const evicted of recent.splice(CACHED_THREADS)) writeKept(threadKey(evicted), null);
  await writeKept(RECENT, recent);
}

export const uncacheThread = (threadId) => writeKept(threadKey(threadId), null);

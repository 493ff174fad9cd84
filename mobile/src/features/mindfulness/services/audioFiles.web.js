// Downloaded audio, in the Cache API, which stores a response whole or not at all.
const CACHE = 'whb-sessions';
const TIMEOUT_MS = 120_000;

const folder = () => caches.open(CACHE);

export const listAudio = async () => (await (await folder()).keys()).map(({ url }) => url.split('/').pop());

export async function saveAudio(name, url) {
  const cache = await folder();
  const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok) throw new Error(`The download answered ${response.status}.`);
  await cache.put(`/${name}`, response);
}

export async function openAudio(name) {
  const response = await (await folder()).match(`/${name}`);
  const uri = URL.createObjectURL(await response.blob());
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

export const deleteAudio = async (name) => (await folder()).delete(`/${name}`);

export const deleteAllAudio = async () => caches.delete(CACHE);

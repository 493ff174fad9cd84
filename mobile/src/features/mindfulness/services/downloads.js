// Which sessions play offline. The files are the only record of it.
import { create } from 'zustand';
import { mediaAddress } from '@/shared/api';
import { perAccount } from '@/storage';
import { deleteAllAudio, deleteAudio, listAudio, openAudio, saveAudio } from './audioFiles';

/** `saved` and `fetching` hold file names. */
const useFiles = perAccount(create(() => ({ saved: [], fetching: [] })));

// Named after the address, so that new audio is never mistaken for the old. iOS goes by the extension.
function fileOf({ audioUrl }) {
  const hash = [...audioUrl].reduce((sum, letter) => (Math.imul(sum, 31) + letter.codePointAt(0)) >>> 0, 0);
  return hash.toString(36) + (/\.\w{2,4}$/.exec(audioUrl.split(/[?#]/)[0])?.[0] ?? '.m4a');
}

// Where there is no storage, as in a browser on plain http, nothing is saved and sessions stream.
async function readSaved() {
  const saved = await listAudio().catch(() => []);
  useFiles.setState({ saved });
  return saved;
}

/** `saved`, `fetching` or null. */
export const useDownloadState = (session) =>
  useFiles((files) => ['saved', 'fetching'].find((state) => files[state].includes(fileOf(session))) ?? null);

export async function download(session) {
  const name = fileOf(session);
  useFiles.setState(({ fetching }) => ({ fetching: [...fetching, name] }));
  try {
    await saveAudio(name, mediaAddress(session.audioUrl));
    await readSaved();
  } finally {
    useFiles.setState(({ fetching }) => ({ fetching: fetching.filter((other) => other !== name) }));
  }
}

export async function removeDownload(session) {
  await deleteAudio(fileOf(session));
  await readSaved();
}

/** Reads what is saved, and frees the audio of sessions that have left the library. */
export async function tidyDownloads(sessions) {
  const wanted = sessions.map(fileOf);
  const orphans = (await readSaved()).filter((name) => !wanted.includes(name));
  await Promise.allSettled(orphans.map(deleteAudio));
}

/** The audio is public, so failing to remove it must not hold up a sign-out. */
export const removeAllDownloads = () => deleteAllAudio().catch(() => {});

/** `{ uri, release }` for the download, or else for the stream. */
export async function audioSource(session) {
  const isSaved = (await readSaved()).includes(fileOf(session));
  return isSaved ? openAudio(fileOf(session)) : { uri: mediaAddress(session.audioUrl), release() {} };
}

// What was done on this device with a reply or its card: 'reported', 'added' or 'dismissed'.
import { readKept, useKept, writeKept } from '@/storage';

const KEY = 'chat:marks';
const REMEMBERED = 200;

export const useMark = (id) => useKept(KEY)?.find((entry) => entry.id === id)?.mark;

export async function setMark(id, mark) {
  const others = ((await readKept(KEY)) ?? []).filter((entry) => entry.id !== id);
  await writeKept(KEY, [{ id, mark }, ...others].slice(0, REMEMBERED));
}

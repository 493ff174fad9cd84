import { toast } from '@/shared/components';
import { recordsOf, saveRecord } from '@/storage';
import { showKind } from '../hooks/useShownKind';

/** Saves `data` over the routine `id`, or as a new one. Returns the id that it now has. */
export function saveRoutine(data, id) {
  const vanished = id && !recordsOf('routine')[id];
  if (vanished) toast('That routine was deleted on another device, so this was saved as a new one.');
  if (!id) toast(`${data.name} is now in Mine.`);
  showKind(data.kind);
  return saveRecord('routine', { ...data, id: vanished ? undefined : id });
}

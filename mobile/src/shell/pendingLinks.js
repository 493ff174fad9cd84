import { usePendingCodes } from '@/storage';
import { openInTab } from './navigationRef';

/** While someone is signed in, takes each waiting code to the screen that uses it. An invite goes first. */
export function followPendingLinks() {
  const opened = new WeakSet();
  function open({ invite, share }) {
    const next = [invite, share].find((link) => link && !opened.has(link));
    if (!next) return;
    opened.add(next);
    if (next === invite) openInTab('More', 'Friends', next);
    else openInTab('Routines', 'ImportRoutine', next);
  }
  open(usePendingCodes.getState());
  return usePendingCodes.subscribe(open);
}

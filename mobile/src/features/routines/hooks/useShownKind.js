import { create } from 'zustand';
import { perAccount } from '@/storage';

/** Which of its two lists the Routines tab shows. */
export const useShownKind = perAccount(create(() => ({ kind: 'workout' })));

export const showKind = (kind) => useShownKind.setState({ kind });

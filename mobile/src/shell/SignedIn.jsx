import { useEffect } from 'react';
import { followDeviceSettings } from '@/features/account';
import { keepHabitTemplates, useHabitEditor } from '@/features/habits';
import { startReminders } from '@/features/reminders';
import { openInTab } from './navigationRef';
import { Navigator } from './Navigator';
import { loadLaterScreens, onDemand } from './onDemand';
import { followPendingLinks } from './pendingLinks';

const HabitEditor = onDemand('HabitEditor', { overlay: true });

// Long enough for Today to paint first.
const PREFETCH_MS = 600;

export function SignedIn() {
  const editing = useHabitEditor((editor) => editor.habit !== null);

  useEffect(() => {
    const timer = setTimeout(() => {
      loadLaterScreens();
      keepHabitTemplates();
    }, PREFETCH_MS);
    const stops = [
      () => clearTimeout(timer),
      followDeviceSettings(),
      followPendingLinks(),
      startReminders({ onOpen: () => openInTab('Today') }),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);

  return (
    <>
      <Navigator />
      {editing && <HabitEditor />}
    </>
  );
}

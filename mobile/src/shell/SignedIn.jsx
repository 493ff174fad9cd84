import { useEffect } from 'react';
import { followDeviceSettings } from '@/features/account';
import { closeHabitEditor, keepHabitTemplates, useHabitEditor } from '@/features/habits';
import { startReminders } from '@/features/reminders';
import { showToday } from '@/features/today/hooks/useShownDate';
import { useAfterFirstPaint } from '@/shared/hooks/useAfterFirstPaint';
import { syncSoon } from '@/storage';
import { openInTab } from './navigationRef';
import { Navigator } from './Navigator';
import { loadLaterScreens, onDemand } from './onDemand';
import { followPendingLinks } from './pendingLinks';

const HabitEditor = onDemand('HabitEditor', { sheet: 'Your habit' });

function openToday() {
  showToday();
  openInTab('Today');
}

export function SignedIn() {
  const editing = useHabitEditor((editor) => editor.habit !== null);
  const painted = useAfterFirstPaint();

  useEffect(() => {
    if (!painted) return undefined;
    syncSoon(0);
    loadLaterScreens();
    keepHabitTemplates();
    const stops = [followDeviceSettings(), followPendingLinks(), startReminders({ onOpen: openToday })];
    return () => stops.forEach((stop) => stop());
  }, [painted]);

  return (
    <>
      <Navigator />
      {editing && <HabitEditor onClose={closeHabitEditor} />}
    </>
  );
}

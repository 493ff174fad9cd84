import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useOnline } from '@/shared/api';
import { Card, Icon, Meter, Notice, Txt } from '@/shared/components';
import { copy } from '@/shared/copy';
import { colors, flow } from '@/shared/theme';
import { plural } from '@/shared/utils/labels';
import { dismissSyncNotices, useSynced } from '@/storage';

// A change that is sent at once should not flash a label.
const PATIENCE_MS = 2500;
const dismiss = { label: 'Dismiss', onPress: dismissSyncNotices };

function useOverdue() {
  const anyWaiting = useSynced((synced) => synced.waiting > 0);
  const [overdue, setOverdue] = useState(false);
  useEffect(() => {
    if (!anyWaiting) return undefined;
    const timer = setTimeout(() => setOverdue(true), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      setOverdue(false);
    };
  }, [anyWaiting]);
  return overdue;
}

/** Sits beside the title, so that appearing never moves a row from under a thumb. */
export function SyncStatus() {
  const online = useOnline();
  const overdue = useOverdue();
  const waiting = useSynced((synced) => (overdue || !online ? synced.waiting : 0));
  if (online && waiting === 0) return null;
  const lines = [!online && copy.offline, waiting > 0 && `${plural(waiting, 'change')} waiting`];
  return (
    <View role="status" style={[flow.row, { flexShrink: 1 }]}>
      <Icon name={online ? 'CloudUpload' : 'CloudOff'} size={16} color={colors.warning} />
      <Txt kind="small" maxFontSizeMultiplier={1.3} style={{ flexShrink: 1 }}>
        {lines.filter(Boolean).join('\n')}
      </Txt>
    </View>
  );
}

export function SyncNotices() {
  const { unsaved, writeFailed, damaged, rejected, progress } = useSynced(
    useShallow(({ unsaved, writeFailed, damaged, rejected, progress }) => ({
      unsaved,
      writeFailed,
      damaged,
      rejected,
      progress,
    })),
  );
  const reasons = rejected.map(({ name, message }) => (name ? `${name}: ${message}` : message));
  return (
    <>
      {(unsaved || writeFailed) && (
        <Notice
          tone="error"
          title="Could not save to this device"
          text="Its storage may be full. Keep the app open until your changes have been sent, then free some space."
          action={unsaved ? null : dismiss}
        />
      )}
      {damaged && (
        <Notice
          tone="warning"
          title="Some saved data was damaged"
          text="It is being rebuilt from the server. Every unsent change that could be read was kept."
          action={dismiss}
        />
      )}
      {rejected.length > 0 && (
        <Notice
          tone="error"
          title={`The server refused ${plural(rejected.length, 'change')}`}
          text={[...new Set(reasons)].join('\n')}
          action={dismiss}
        />
      )}
      {progress && (
        <Card>
          <Txt kind="smallStrong">Loading your history…</Txt>
          <Meter label="History loaded" share={progress.done / progress.total} />
        </Card>
      )}
    </>
  );
}

import { Busy, ListPage, Placeholder } from '@/shared/components';
import { useSynced } from '@/storage';
import { LogRow } from '../components/LogRow';
import { useSessionLogs } from '../hooks/useSessions';

export function MindfulHistoryScreen() {
  const logs = useSessionLogs();
  const loading = useSynced((synced) => !synced.complete && !synced.syncError);
  const empty = <Placeholder icon="Clock" title="Nothing played yet" detail="Play a session, and it will show here." />;
  return (
    <ListPage
      back
      title="Session history"
      list={{
        data: logs,
        renderItem: ({ item }) => <LogRow log={item} />,
        tabIndex: 0,
        ListEmptyComponent: loading ? <Busy /> : empty,
      }}
    />
  );
}

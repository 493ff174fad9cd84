import { Page, Placeholder, RemoteView } from '@/shared/components';
import { Player } from '../components/Player';
import { useSessions } from '../hooks/useSessions';

/** With no `id` it opens the shortest breathing session, which is Today's shortcut. */
export function PlayerScreen({ route }) {
  const remote = useSessions();
  const wanted = route.params?.id;
  const session = remote.data?.sessions.find(({ id, type }) => (wanted ? id === wanted : type === 'breathing'));
  if (session) return <Player key={session.id} session={session} />;
  return (
    <Page close>
      <RemoteView remote={remote}>
        {() => (
          <Placeholder icon="Wind" title="This session is not available" detail="Choose another in Mindfulness." />
        )}
      </RemoteView>
    </Page>
  );
}

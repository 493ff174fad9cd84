import { useState } from 'react';
import { View } from 'react-native';
import { ActionButton, ListPage, OfflineNotice, Placeholder, RemoteView, TextAction } from '@/shared/components';
import { flow } from '@/shared/theme';
import { FilterRow } from '../components/FilterRow';
import { SessionRow } from '../components/SessionRow';
import { useSessions } from '../hooks/useSessions';
import { LENGTH_FILTERS, TYPE_FILTERS } from '../utils/sessions';

const UNFILTERED = { type: TYPE_FILTERS[0], length: LENGTH_FILTERS[0] };

export function MindfulnessScreen({ navigation }) {
  const remote = useSessions();
  const [{ type, length }, setFilters] = useState(UNFILTERED);
  const shown = (remote.data?.sessions ?? []).filter((session) => type.matches(session) && length.matches(session));

  const filters = (
    <>
      <OfflineNotice text="Downloaded sessions still play." />
      <View style={flow.tight}>
        <FilterRow label="Type" filters={TYPE_FILTERS} value={type} onChange={(type) => setFilters({ type, length })} />
        <FilterRow
          label="Length"
          filters={LENGTH_FILTERS}
          value={length}
          onChange={(length) => setFilters({ type, length })}
        />
      </View>
      {shown.length === 0 && (
        <Placeholder icon="Wind" title="No sessions match" detail="Try another type or length.">
          <ActionButton quiet label="Show all sessions" onPress={() => setFilters(UNFILTERED)} />
        </Placeholder>
      )}
    </>
  );
  const empty = <Placeholder icon="Wind" title="No sessions yet" detail="New sessions will appear here." />;

  return (
    <ListPage
      back
      title="Mindfulness"
      action={<TextAction label="History" icon="Clock" onPress={() => navigation.navigate('MindfulHistory')} />}
      header={<RemoteView remote={remote}>{({ sessions }) => (sessions.length > 0 ? filters : empty)}</RemoteView>}
      list={{
        data: shown,
        renderItem: ({ item }) => (
          <SessionRow session={item} onPress={() => navigation.navigate('Player', { id: item.id })} />
        ),
      }}
    />
  );
}

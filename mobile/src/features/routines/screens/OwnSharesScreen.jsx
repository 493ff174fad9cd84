import { View } from 'react-native';
import { useOnline } from '@/shared/api';
import {
  ActionError,
  ItemRow,
  ListPage,
  OfflineNotice,
  Placeholder,
  RemoteView,
  RoundButton,
  Tag,
  Txt,
} from '@/shared/components';
import { useAction } from '@/shared/hooks/useAction';
import { useClock } from '@/shared/hooks/useClock';
import { colors, flow } from '@/shared/theme';
import { instantLabel } from '@/shared/utils/labels';
import { useRemote } from '@/storage';
import { confirmRevoking, revokeShares } from '../services/shares';

function ShareRow({ share, onRevoked }) {
  const online = useOnline();
  const timeZone = useClock((clock) => clock.timeZone);
  const revoke = useAction(() => revokeShares([share]).then(onRevoked));
  return (
    <View style={flow.tight}>
      <ItemRow
        title={share.name}
        detail={`Shared on ${instantLabel(share.createdAt, timeZone)}`}
        right={
          <RoundButton
            icon="Trash2"
            color={colors.danger}
            label={`Revoke ${share.name}, code ${share.code}`}
            disabled={!online || revoke.busy}
            onPress={async () => (await confirmRevoking(share.name)) && revoke.run()}
          />
        }
      >
        <View style={flow.wrap}>
          <Txt kind="numberSmall" selectable>
            {share.code}
          </Txt>
          {share.showToFriends && <Tag text="Friends" color={colors.done} />}
          {!share.current && <Tag text="Earlier version" />}
        </View>
      </ItemRow>
      <ActionError action={revoke} />
    </View>
  );
}

/** Every code that still works, including those of routines since edited or deleted. */
export function OwnSharesScreen() {
  const remote = useRemote('/shares');
  const header = ({ shares }) =>
    shares.length === 0 ? (
      <Placeholder icon="Share2" title="Nothing is shared" detail="Open one of your routines and choose Share." />
    ) : (
      <OfflineNotice text="Revoking a code needs a connection." />
    );
  return (
    <ListPage
      back
      title="Shared by you"
      subtitle="Each code works until you revoke it."
      header={<RemoteView remote={remote}>{header}</RemoteView>}
      list={{
        data: remote.data?.shares,
        keyExtractor: ({ code }) => code,
        renderItem: ({ item }) => <ShareRow share={item} onRevoked={remote.reload} />,
      }}
    />
  );
}

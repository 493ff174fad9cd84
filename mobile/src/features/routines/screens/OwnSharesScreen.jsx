import { View } from 'react-native';
import { useOnline } from '@/shared/api';
import {
  ActionError,
  ItemRow,
  OfflineNotice,
  Page,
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
    <>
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
    </>
  );
}

/** Every code that still works, including those of routines since edited or deleted. */
export function OwnSharesScreen() {
  const remote = useRemote('/shares');
  const list = ({ shares }) =>
    shares.length === 0 ? (
      <Placeholder icon="Share2" title="Nothing is shared" detail="Open one of your routines and choose Share." />
    ) : (
      <View style={flow.tight}>
        <OfflineNotice text="Revoking a code needs a connection." />
        {shares.map((share) => (
          <ShareRow key={share.code} share={share} onRevoked={remote.reload} />
        ))}
      </View>
    );
  return (
    <Page back title="Shared by you" subtitle="Each code works until you revoke it.">
      <RemoteView remote={remote}>{list}</RemoteView>
    </Page>
  );
}

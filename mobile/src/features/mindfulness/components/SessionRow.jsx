import { View } from 'react-native';
import { Icon, ItemRow, Txt } from '@/shared/components';
import { colors, flow, space } from '@/shared/theme';
import { LOOKS } from '../constants/looks';
import { useDownloadState } from '../services/downloads';
import { sessionFacts } from '../utils/sessions';

export function SessionRow({ session, onPress }) {
  const { icon, accent } = LOOKS[session.type];
  const saved = useDownloadState(session) === 'saved';
  return (
    <ItemRow title={session.title} detail={sessionFacts(session)} accent={accent} badge={{ icon }} onPress={onPress}>
      {saved && (
        <View style={[flow.row, { gap: space.xs }]}>
          <Icon name="Download" size={14} color={colors.done} />
          <Txt kind="smallStrong" color={colors.done}>
            Downloaded
          </Txt>
        </View>
      )}
    </ItemRow>
  );
}

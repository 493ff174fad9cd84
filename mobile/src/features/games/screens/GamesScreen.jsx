import { View } from 'react-native';
import { ItemRow, Page, Txt } from '@/shared/components';
import { flow } from '@/shared/theme';
import { GAMES } from '../constants/games';
import { usePersonalBests } from '../hooks/usePersonalBests';

function GameRow({ game, best, onPress }) {
  const { title, detail, icon, accent } = GAMES[game];
  return (
    <ItemRow title={title} detail={detail} accent={accent} badge={{ icon }} onPress={onPress}>
      {best !== undefined && <Txt kind="smallStrong" color={accent}>{`Best ${best}`}</Txt>}
    </ItemRow>
  );
}

export function GamesScreen({ navigation }) {
  const bests = usePersonalBests();
  return (
    <Page back title="Games" subtitle="A minute or two of memory, logic or focus.">
      <View style={flow.tight}>
        {Object.keys(GAMES).map((game) => (
          <GameRow key={game} game={game} best={bests[game]} onPress={() => navigation.navigate('Game', { game })} />
        ))}
      </View>
    </Page>
  );
}

import { useNavigation } from '@react-navigation/native';
import { Icon, ItemRow, Section } from '@/shared/components';
import { LOOKS } from '../constants/looks';

export function BreathingShortcut() {
  const navigation = useNavigation();
  const { icon, accent } = LOOKS.breathing;
  return (
    <Section label="Take a moment">
      <ItemRow
        title="Breathing break"
        detail="A few slow, guided breaths"
        accent={accent}
        badge={{ icon }}
        right={<Icon name="Play" color={accent} />}
        onPress={() => navigation.navigate('Player')}
      />
    </Section>
  );
}

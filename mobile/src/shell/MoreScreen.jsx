import { View } from 'react-native';
import { ItemRow, Page } from '@/shared/components';
import { accents, flow } from '@/shared/theme';

// In order: Mindfulness, Games, Insights, Friends, Store, Profile.
const PLACES = [
  { screen: 'Mindfulness', icon: 'Wind', accent: accents.teal, detail: 'Breathing, body scans and short sessions' },
  { screen: 'Games', icon: 'Brain', accent: accents.blue, detail: 'Memory, logic and focus' },
  { screen: 'Insights', icon: 'ChartColumn', accent: accents.mint, detail: 'Your week at a glance, with Pro' },
  { screen: 'Friends', icon: 'Users', accent: accents.pink, detail: 'Invites, cheers and shared routines' },
  { screen: 'Store', icon: 'ShoppingBag', accent: accents.coral, detail: 'Activewear and wellness gear' },
  { screen: 'Profile', icon: 'User', accent: accents.violet, detail: 'Your details, notifications and Pro' },
];

export function MoreScreen({ navigation }) {
  return (
    <Page title="More">
      <View style={flow.tight}>
        {PLACES.map(({ screen, icon, accent, detail }) => (
          <ItemRow
            key={screen}
            title={screen}
            detail={detail}
            accent={accent}
            badge={{ icon }}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </View>
    </Page>
  );
}

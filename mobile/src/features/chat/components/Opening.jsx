// How a new conversation opens: a greeting, what is shared, and questions to start with.
import { isActive } from '@wellness/core/habitRules';
import { habitStats } from '@wellness/core/streaks';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHabits } from '@/features/habits';
import { Badge, Card, Icon, Tap, Txt } from '@/shared/components';
import { useClock, useToday } from '@/shared/hooks/useClock';
import { accents, colors, flow, space } from '@/shared/theme';
import { logOf, useProfile, useSynced, useWeekStart } from '@/storage';
import { useAllowance } from '../services/allowance';
import { greetingFor, startersFor } from '../utils/starters';
import { AboutPanel } from './AboutPanel';

const ASK = { model: 'Ask the AI', guide: 'Ask the built-in guide' };

function useStarters({ goals, chatSeesProgress }) {
  const habits = useHabits();
  const logs = useSynced((synced) => synced.logs);
  const today = useToday();
  const weekStart = useWeekStart();
  return useMemo(() => {
    const shared = (chatSeesProgress ? habits.filter(isActive) : []).map((habit) => ({
      name: habit.name,
      ...habitStats(habit, logOf(habit.id, { logs }), today, weekStart),
    }));
    return startersFor({ goals, habits: shared });
  }, [goals, chatSeesProgress, habits, logs, today, weekStart]);
}

export function Opening({ disabled, onAsk }) {
  const profile = useProfile() ?? { goals: [] };
  const greeting = useClock(({ time }) => greetingFor(time, profile.displayName));
  const { answeredBy } = useAllowance();
  const starters = useStarters(profile);
  const [explaining, setExplaining] = useState(false);

  return (
    <View style={flow.tight}>
      <Txt kind="title" aria-level={2}>
        {greeting}
      </Txt>
      <Txt kind="soft">{ASK[answeredBy] ?? 'Ask'} about workouts, meals, habits or mindfulness.</Txt>
      <View style={styles.starters}>
        {starters.map(({ topic, icon, accent, text }) => (
          <Card key={topic} disabled={disabled} style={styles.starter} onPress={() => onAsk(text)}>
            <Badge icon={icon} accent={accents[accent]} size={36} />
            <View style={flow.fill}>
              <Txt kind="micro">{topic}</Txt>
              <Txt>{text}</Txt>
            </View>
          </Card>
        ))}
      </View>
      <Tap style={flow.row} onPress={() => setExplaining(true)}>
        <Icon name={profile.chatSeesProgress ? 'Info' : 'Lock'} size={16} color={colors.soft} />
        <Txt kind="small" style={flow.fill}>
          {profile.chatSeesProgress ? 'The chat sees your goals and habits.' : 'The chat cannot see your progress.'}
        </Txt>
        <Txt kind="smallStrong" color={colors.ink}>
          Change
        </Txt>
      </Tap>
      {explaining && <AboutPanel onClose={() => setExplaining(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  starters: { gap: space.sm, marginTop: space.sm },
  starter: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
});

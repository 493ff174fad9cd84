import { StyleSheet, View } from 'react-native';
import { Card, Icon, Txt } from '@/shared/components';
import { useToday } from '@/shared/hooks/useClock';
import { accents, flow } from '@/shared/theme';
import { useKept } from '@/storage';
import { KEPT_MESSAGES, messageOn, useDailyMessages } from '../services/dailyMessages';

export function DailyMessageCard() {
  const today = useToday();
  const kept = useKept(KEPT_MESSAGES); // There for the first frame, before the reminders have started.
  const text = useDailyMessages(({ messages }) => messageOn(messages ?? kept, today));
  const isLoading = useDailyMessages(({ messages, fetching }) => messages === null || fetching);
  const absence = isLoading ? "Fetching today's message…" : 'No message yet. It arrives when you are next online.';
  return (
    <Card style={styles.card}>
      <View style={flow.row}>
        <Icon name="Quote" size={13} color={accents.amber} />
        <Txt kind="label" role="heading" aria-level={2}>
          Daily message
        </Txt>
      </View>
      <Txt kind={text ? 'body' : 'soft'}>{text ?? absence}</Txt>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
});

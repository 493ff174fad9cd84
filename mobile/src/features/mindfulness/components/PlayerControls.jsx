import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ActionButton } from '@/shared/components';
import { copy } from '@/shared/copy';
import { flow } from '@/shared/theme';

export function PlayerControls({ listening: { state, start, pause, resume, stop }, accent, playable }) {
  const navigation = useNavigation();
  if (state === 'ready') {
    return <ActionButton icon="Play" label="Start" color={accent} disabled={!playable} onPress={start} />;
  }

  const [quiet, main] =
    state === 'ended'
      ? [
          { label: 'Play again', disabled: !playable, onPress: start },
          { label: 'Done', onPress: navigation.goBack },
        ]
      : [
          { icon: 'Square', label: 'Stop', onPress: stop },
          {
            waiting: { label: 'Loading', busy: true },
            playing: { icon: 'Pause', label: 'Pause', onPress: pause },
            paused: { icon: 'Play', label: 'Resume', onPress: resume },
            failed: { label: copy.retry, onPress: resume },
          }[state],
        ];
  return (
    <View style={flow.row}>
      <ActionButton quiet style={flow.fill} {...quiet} />
      <ActionButton color={accent} style={flow.fill} {...main} />
    </View>
  );
}

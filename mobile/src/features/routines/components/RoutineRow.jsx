import { ItemRow, Tag, Txt } from '@/shared/components';
import { colors } from '@/shared/theme';
import { KINDS } from '../constants/kinds';
import { routineAccent, routineSummary } from '../utils/describe';

/** Only a person's `own` routines are tinted, which sets them apart from templates. */
export function RoutineRow({ routine, own, doneToday, onPress }) {
  const accent = routineAccent(routine);
  return (
    <ItemRow
      title={routine.name}
      detail={routine.description}
      accent={own ? accent : undefined}
      badge={{ icon: KINDS[routine.kind].icon, accent }}
      onPress={onPress}
    >
      <Txt kind={own ? 'small' : 'smallStrong'}>{routineSummary(routine)}</Txt>
      {doneToday && <Tag text="Done today" color={colors.done} />}
    </ItemRow>
  );
}

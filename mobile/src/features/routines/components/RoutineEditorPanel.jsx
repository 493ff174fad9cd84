import { useNavigation } from '@react-navigation/native';
import { routineSchema } from '@wellness/core/schemas/routine';
import { ActionButton, Badge, BottomPanel, TextAction, TextField, Txt } from '@/shared/components';
import { useForm } from '@/shared/hooks/useForm';
import { accents, colors } from '@/shared/theme';
import { KINDS } from '../constants/kinds';
import { saveRoutine } from '../services/routineActions';
import { routineAccent } from '../utils/describe';
import { Disclaimer } from './Disclaimer';
import { PartsField } from './PartsField';

/** With an `id`, `routine` is edited; without, it prefills a new one. `onSaved` hears the saved one's id. */
export function RoutineEditorPanel({ routine, onSaved, onClose }) {
  const navigation = useNavigation();
  const { kind } = routine;
  const { icon, field } = KINDS[kind];
  const form = useForm(routineSchema, { name: '', exercises: [], meals: [], ...routine });
  const accent = routine.name ? routineAccent(routine) : accents.mint;
  const [problem] = Object.values(form.errors);

  function save(data) {
    // Saving an untouched copy would undo an edit that synced while the sheet was open.
    const id = routine.id && !form.dirty ? routine.id : saveRoutine(data, routine.id);
    onClose();
    onSaved?.(id);
    return id;
  }
  const saveAndShare = (data) => navigation.navigate('ShareRoutine', { id: save(data) });

  return (
    <BottomPanel
      eyebrow={`${routine.id ? 'Edit' : 'New'} ${kind}`}
      title={form.values.name.trim() || `Your ${kind}`}
      badge={<Badge icon={icon} accent={accent} size={40} />}
      dirty={form.dirty}
      onClose={onClose}
      footer={
        <>
          {problem && (
            <Txt kind="small" color={colors.danger} centred>
              {problem}
            </Txt>
          )}
          <ActionButton label={`Save ${kind}`} color={accent} onPress={form.submit(save)} />
          <TextAction icon="Share2" label="Save and share" onPress={form.submit(saveAndShare)} />
        </>
      }
    >
      <TextField label="Name" {...form.field('name')} placeholder={kind === 'workout' ? 'Leg day' : 'Weekday meals'} />
      <PartsField kind={kind} accent={accent} {...form.field(field)} />
      <Disclaimer />
    </BottomPanel>
  );
}

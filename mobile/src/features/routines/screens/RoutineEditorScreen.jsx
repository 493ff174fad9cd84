// A screen and not a sheet, because each exercise or meal opens a sheet over it.
import { usePreventRemove } from '@react-navigation/native';
import { routineSchema } from '@wellness/core/schemas/routine';
import { useRef } from 'react';
import { ActionButton, confirmDiscard, Page, TextAction, TextField, Txt } from '@/shared/components';
import { useForm } from '@/shared/hooks/useForm';
import { accents, colors } from '@/shared/theme';
import { Disclaimer } from '../components/Disclaimer';
import { PartsField } from '../components/PartsField';
import { KINDS } from '../constants/kinds';
import { saveRoutine } from '../services/routineActions';
import { routineAccent } from '../utils/describe';

/** With an `id`, the route's `routine` is edited; without, it prefills a new one. */
export function RoutineEditorScreen({ navigation, route }) {
  const { routine } = route.params;
  const { kind } = routine;
  const form = useForm(routineSchema, { name: '', exercises: [], meals: [], ...routine });
  const accent = routine.name ? routineAccent(routine) : accents.mint;
  const [problem] = Object.values(form.errors);
  const saved = useRef(false);

  usePreventRemove(form.dirty, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  function save(data, { share = false } = {}) {
    if (saved.current) return;
    saved.current = true;
    // Saving an untouched copy would undo an edit that synced while this was open.
    const id = routine.id && !form.dirty ? routine.id : saveRoutine(data, routine.id);
    if (routine.id) navigation.popTo('Routine', { id });
    else navigation.popTo('Routines');
    if (share) navigation.navigate('ShareRoutine', { id });
  }
  const submit = (options) => form.submit((data) => save(data, options));

  return (
    <Page
      back
      title={`${routine.id ? 'Edit' : 'New'} ${kind}`}
      action={<TextAction icon="Share2" label="Save and share" onPress={submit({ share: true })} />}
      footer={
        <>
          {problem && (
            <Txt kind="small" color={colors.danger} centred>
              {problem}
            </Txt>
          )}
          <ActionButton label={`Save ${kind}`} color={accent} onPress={submit()} />
        </>
      }
    >
      <TextField label="Name" {...form.field('name')} placeholder={kind === 'workout' ? 'Leg day' : 'Weekday meals'} />
      <PartsField kind={kind} accent={accent} {...form.field(KINDS[kind].field)} />
      <Disclaimer />
    </Page>
  );
}

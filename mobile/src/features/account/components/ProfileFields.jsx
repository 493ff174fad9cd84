import { GOALS } from '@wellness/core/limits';
import { View } from 'react-native';
import { Field, Pill, TextField } from '@/shared/components';
import { colors, flow } from '@/shared/theme';
import { toggled } from '@/shared/utils/lists';
import { ZoneField } from './ZoneField';

/** Name, goals and zone, as onboarding and Profile both ask them. */
export function ProfileFields({ form }) {
  const { goals } = form.values;
  return (
    <>
      <TextField
        label="Your name"
        {...form.field('displayName')}
        placeholder="What should we call you?"
        autoComplete="given-name"
      />
      <Field label="Goals" hint="Choose any that fit.">
        <View style={flow.wrap}>
          {GOALS.map(({ id, label }) => (
            <Pill
              key={id}
              text={label}
              accent={colors.done}
              selected={goals.includes(id)}
              onPress={() => form.set({ goals: toggled(goals, id) })}
            />
          ))}
        </View>
      </Field>
      <ZoneField {...form.field('timeZone')} />
    </>
  );
}

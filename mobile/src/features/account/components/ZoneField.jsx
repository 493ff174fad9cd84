import { useState } from 'react';
import { View } from 'react-native';
import { BottomPanel, Field, ItemRow, TextField, Txt } from '@/shared/components';
import { useClock } from '@/shared/hooks/useClock';
import { flow } from '@/shared/theme';
import timeZones from '../constants/timeZones.json';

const SHOWN = 8;
const readable = (zone) => zone.replaceAll('_', ' ');

function ZonePanel({ onPick, onClose }) {
  const deviceZone = useClock((clock) => clock.timeZone);
  const [query, setQuery] = useState('');
  const wanted = readable(query).trim().toLowerCase();
  const matches = wanted ? timeZones.filter((zone) => readable(zone).toLowerCase().includes(wanted)) : [deviceZone];

  return (
    <BottomPanel title="Time zone" onClose={onClose}>
      <TextField
        label="Search"
        value={query}
        onChange={setQuery}
        placeholder="A large city near you"
        autoCorrect={false}
      />
      <View style={flow.tight}>
        {matches.slice(0, SHOWN).map((zone) => (
          <ItemRow
            key={zone}
            title={readable(zone)}
            detail={zone === deviceZone ? 'This device' : null}
            onPress={() => onPick(zone)}
          />
        ))}
        {matches.length === 0 && <Txt kind="soft">No zone matches. Try your country's capital.</Txt>}
      </View>
    </BottomPanel>
  );
}

export function ZoneField({ value, error, onChange }) {
  const [open, setOpen] = useState(false);
  const pick = (zone) => {
    onChange(zone);
    setOpen(false);
  };
  return (
    <Field
      label="Time zone"
      error={error}
      hint="For Insights and the chat's daily limit. Habits and reminders follow this device's clock."
    >
      <ItemRow title={readable(value)} label={`Time zone, ${readable(value)}`} onPress={() => setOpen(true)} />
      {open && <ZonePanel onPick={pick} onClose={() => setOpen(false)} />}
    </Field>
  );
}

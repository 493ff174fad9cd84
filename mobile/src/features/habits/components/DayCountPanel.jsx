import { useState } from 'react';
import { ActionButton, BottomPanel, Counter, TextAction } from '@/shared/components';
import { colors } from '@/shared/theme';
import { dateLabel } from '@/shared/utils/labels';

const MOST = 999;

export function DayCountPanel({ habit, date, status, onSave, onClose }) {
  const [count, setCount] = useState(status.count);
  const error = count > MOST ? `The count can be at most ${MOST}.` : null;
  return (
    <BottomPanel
      eyebrow={habit.name}
      title={dateLabel(date, 'EEEE d MMMM')}
      onClose={onClose}
      footer={
        <>
          <ActionButton label="Save count" disabled={error !== null} onPress={() => onSave(count ?? 0)} />
          {!status.done && (
            <TextAction label="Mark as done" icon="Check" color={colors.done} onPress={() => onSave(status.target)} />
          )}
        </>
      }
    >
      <Counter
        label="Count"
        value={count}
        error={error}
        onChange={setCount}
        min={0}
        max={MOST}
        hint={`The target that day was ${status.target}.`}
      />
    </BottomPanel>
  );
}

import { ActionButton, BottomPanel, TextAction, Txt } from '@/shared/components';
import { colors } from '@/shared/theme';

/** The sheet around an exercise's or a meal's form. A new part has no `onRemove`. */
export function PartPanel({ noun, title, form, accent, onSave, onRemove, onClose, children }) {
  return (
    <BottomPanel
      eyebrow={`${onRemove ? 'Edit' : 'New'} ${noun}`}
      title={title}
      dirty={form.dirty}
      onClose={onClose}
      footer={
        <>
          {Object.keys(form.errors).length > 0 && (
            <Txt kind="small" color={colors.danger} centred>
              Check the fields marked in red.
            </Txt>
          )}
          <ActionButton label={`${onRemove ? 'Update' : 'Add'} ${noun}`} color={accent} onPress={form.submit(onSave)} />
          {onRemove && <TextAction label={`Remove ${noun}`} color={colors.danger} onPress={onRemove} />}
        </>
      }
    >
      {children}
    </BottomPanel>
  );
}

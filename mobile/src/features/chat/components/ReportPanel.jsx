import { chatReportSchema } from '@wellness/core/schemas/chat';
import { useOnline } from '@/shared/api';
import { ActionButton, ActionError, BottomPanel, OfflineNotice, TextField, toast, Txt } from '@/shared/components';
import { useAction } from '@/shared/hooks/useAction';
import { useForm } from '@/shared/hooks/useForm';
import { chatApi } from '../services/chatApi';
import { setMark } from '../services/marks';

export function ReportPanel({ reply, onClose }) {
  const online = useOnline();
  const form = useForm(chatReportSchema, { reason: '' });
  const report = useAction(async ({ reason }) => {
    await chatApi.report(reply.id, reason);
    setMark(reply.id, 'reported');
    toast('Report sent. Thank you.');
    onClose();
  });

  return (
    <BottomPanel
      title="Report this reply"
      dirty={form.dirty}
      onClose={onClose}
      footer={
        <ActionButton label="Send report" busy={report.busy} disabled={!online} onPress={form.submit(report.run)} />
      }
    >
      <OfflineNotice text="Reconnect to send the report." />
      {online && <ActionError action={report} />}
      <Txt kind="soft">
        The people who run this app get a copy of the reply and your question, which stays if you delete the
        conversation.
      </Txt>
      <TextField label="What was wrong? (optional)" multiline {...form.field('reason')} />
    </BottomPanel>
  );
}

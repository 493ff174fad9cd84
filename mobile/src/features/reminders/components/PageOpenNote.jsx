import { Txt } from '@/shared/components';
import { ringsWhenClosed } from '../services/notifier';

export function PageOpenNote() {
  return ringsWhenClosed ? null : <Txt kind="small">In a browser, reminders ring only while this page is open.</Txt>;
}

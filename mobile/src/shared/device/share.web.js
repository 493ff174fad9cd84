import { toast } from '../components';
import { copyText } from './clipboard';

// Many browsers have no share sheet.
export async function shareText(message) {
  if (!(await copyText(message))) throw new Error('The browser refused to copy. Select the code and copy it yourself.');
  toast('Copied. Paste it into a message.');
}

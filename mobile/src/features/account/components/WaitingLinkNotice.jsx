import { Notice } from '@/shared/components';
import { usePendingCodes } from '@/storage';

export function WaitingLinkNotice() {
  const { invite, share } = usePendingCodes();
  if (!invite && !share) return null;
  return (
    <Notice
      tone="good"
      icon={invite ? 'Users' : 'Download'}
      title={invite ? "Your friend's invite is waiting" : 'A shared routine is waiting'}
      text={`Create an account or sign in, and ${invite ? 'you two become friends' : 'it opens'}.`}
    />
  );
}

import { PageFrame } from '@/shared/components';
import { KeyboardInset } from '@/shared/device/keyboard';
import { flow } from '@/shared/theme';

/**
 * A page whose last child rides the keyboard. KeyboardInset pads by how far its own layout reaches below the
 * keyboard's top, so the tab bar needs no offset, provided that its parent starts at the top of the screen.
 */
export function ChatFrame({ children }) {
  return (
    <PageFrame>
      <KeyboardInset behavior="padding" style={flow.fill}>
        {children}
      </KeyboardInset>
    </PageFrame>
  );
}

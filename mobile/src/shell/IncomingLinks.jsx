import { findLink } from '@wellness/core/links';
import { useEffect, useState } from 'react';
import { handToOpenPanel, redeemSignInLink, useSession } from '@/features/account';
import { ActionError, BottomPanel, Busy } from '@/shared/components';
import { watchLinks } from '@/shared/device/links';
import { useAction } from '@/shared/hooks/useAction';
import { holdCode, restorePendingCodes } from '@/storage';

function SignInByLink({ token, onDone }) {
  const redeem = useAction(async () => {
    await redeemSignInLink(token);
    onDone();
  });
  const [run] = useState(() => redeem.run);
  useEffect(() => {
    run();
  }, [run]);

  return (
    <BottomPanel title="Sign-in link" onClose={onDone}>
      {redeem.error ? <ActionError action={redeem} /> : <Busy label="Signing in…" />}
    </BottomPanel>
  );
}

/** Acts on links that open the app. */
export function IncomingLinks() {
  const [token, setToken] = useState(null);
  // Whether anyone is signed in decides what a sign-in link does, so it waits until that is known.
  const known = useSession(({ status }) => status === 'in' || status === 'out');
  const [started, setStarted] = useState(false);
  if (known && !started) setStarted(true);

  useEffect(() => {
    restorePendingCodes();
    return watchLinks((url) => {
      const link = findLink(url);
      if (!link) return;
      if (link.kind !== 'sign-in') holdCode(link);
      else if (!handToOpenPanel(link.code)) setToken(link.code);
    });
  }, []);

  return started && token ? <SignInByLink key={token} token={token} onDone={() => setToken(null)} /> : null;
}

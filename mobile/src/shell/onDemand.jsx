// Everything but Today sits in one later bundle. With several, the web export would move what they
// share into a file that the page loads up front.
import { useEffect } from 'react';
import { create } from 'zustand';
import { Busy, PageFrame } from '@/shared/components';
import { copy } from '@/shared/copy';
import { StopScreen } from './Recovery';

const useLater = create(() => ({ screens: null, failed: false }));

export async function loadLaterScreens() {
  useLater.setState({ failed: false });
  try {
    useLater.setState({ screens: (await import('./laterScreens')).laterScreens });
  } catch {
    useLater.setState({ failed: true });
  }
}

/** A component that stands for an entry of laterScreens. An `overlay` shows nothing while it waits. */
export function onDemand(name, { overlay = false } = {}) {
  return function Later(props) {
    const { screens, failed } = useLater();
    useEffect(() => {
      if (!screens) loadLaterScreens();
    }, [screens]);

    if (screens) {
      const Screen = screens[name]();
      return <Screen {...props} />;
    }
    if (overlay) return null;
    if (failed) return <StopScreen title={copy.offline} detail={copy.offlineDetail} onRetry={loadLaterScreens} />;
    return (
      <PageFrame>
        <Busy />
      </PageFrame>
    );
  };
}

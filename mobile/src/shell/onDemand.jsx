// Everything but Today sits in one later bundle. With several, the web export would move what they
// share into a file that the page loads up front.
import { useEffect } from 'react';
import { create } from 'zustand';
import { onReconnect } from '@/shared/api';
import { BottomPanel, Busy, LoadFailure, Page } from '@/shared/components';

const useLater = create(() => ({ screens: null, failed: false }));

export async function loadLaterScreens() {
  useLater.setState({ failed: false });
  try {
    useLater.setState({ screens: (await import('./laterScreens')).laterScreens });
  } catch {
    useLater.setState({ failed: true });
  }
}

/**
 * A component that stands for an entry of laterScreens. While it waits it keeps a way out: `frame` holds
 * PageFrame's props, or with `sheet` it is a bottom sheet of that title, closed by its `onClose` prop.
 */
export function onDemand(name, { frame, sheet } = {}) {
  return function Later(props) {
    const { screens, failed } = useLater();
    useEffect(() => {
      if (screens) return undefined;
      loadLaterScreens();
      return onReconnect(loadLaterScreens);
    }, [screens]);

    if (screens) {
      const Screen = screens[name]();
      return <Screen {...props} />;
    }
    const standIn = failed ? <LoadFailure error={{ code: 'offline' }} onRetry={loadLaterScreens} /> : <Busy />;
    if (!sheet) return <Page {...frame}>{standIn}</Page>;
    return (
      <BottomPanel title={sheet} onClose={props.onClose}>
        {standIn}
      </BottomPanel>
    );
  };
}

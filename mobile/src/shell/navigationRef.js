import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

/** Shows a tab's first screen or, with `screen`, pushes that over it. */
export function openInTab(tab, screen = tab, params) {
  if (!navigationRef.isReady()) return;
  const inner = screen === tab ? { screen, pop: true } : { screen, params, initial: false };
  navigationRef.navigate('Tabs', { screen: `${tab}Tab`, params: inner }, { pop: true });
}

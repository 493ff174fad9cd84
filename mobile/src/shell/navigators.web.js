// React Navigation's routers with plain views. In a browser its own views animate nothing, yet bring
// headers and Animated into the first bundle and force a layout before the first frame.
import {
  createNavigatorFactory,
  StackActions,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { flow } from '@/shared/theme';

const styles = StyleSheet.create({ hidden: { display: 'none' } });

/** Screens behind the current one stay mounted, and so keep their state. */
function Scenes({ routes, current, descriptors }) {
  return routes.map((route) => (
    <View key={route.key} style={route === current ? flow.fill : styles.hidden}>
      {descriptors[route.key].render()}
    </View>
  ));
}

function StackView(props) {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(StackRouter, props);
  useEffect(
    () =>
      navigation.addListener?.('tabPress', () => {
        if (state.index > 0 && navigation.isFocused())
          navigation.dispatch({ ...StackActions.popToTop(), target: state.key });
      }),
    [navigation, state.index, state.key],
  );
  return (
    <NavigationContent>
      <Scenes routes={state.routes} current={state.routes[state.index]} descriptors={descriptors} />
    </NavigationContent>
  );
}

function TabView({ tabBar, ...props }) {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, props);
  const insets = useSafeAreaInsets();
  const current = state.routes[state.index];
  const [visited, setVisited] = useState([current.key]);
  if (!visited.includes(current.key)) setVisited([...visited, current.key]);
  return (
    <NavigationContent>
      <Scenes
        routes={state.routes.filter(({ key }) => visited.includes(key))}
        current={current}
        descriptors={descriptors}
      />
      {tabBar({ state, navigation, insets })}
    </NavigationContent>
  );
}

export const Stack = createNavigatorFactory(StackView)();
export const Tab = createNavigatorFactory(TabView)();

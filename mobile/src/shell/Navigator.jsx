import { Stack, Tab } from './navigators';
import { onDemand } from './onDemand';
import { RecoveryBoundary } from './Recovery';
import { MODALS, PUSHED, TABS } from './routes';
import { TabBar } from './TabBar';
import { TodayTab } from './TodayTab';

const bare = { headerShown: false };
const modal = { presentation: 'fullScreenModal' };
const guarded = ({ children }) => <RecoveryBoundary>{children}</RecoveryBoundary>;
const screen = (name, frame, options) => (
  <Stack.Screen
    key={name}
    name={name}
    component={name === 'Today' ? TodayTab : onDemand(name, { frame })}
    options={options}
  />
);

const pushedScreens = PUSHED.map((name) => screen(name, { back: true }));
const modalScreens = MODALS.map((name) => screen(name, { close: true }, modal));

const tabScreens = TABS.map(({ name }) => {
  const first = screen(name);
  const TabStack = () => (
    <Stack.Navigator screenOptions={bare} screenLayout={guarded}>
      {first}
      {pushedScreens}
    </Stack.Navigator>
  );
  return <Tab.Screen key={name} name={`${name}Tab`} component={TabStack} />;
});

function Tabs() {
  return (
    <Tab.Navigator screenOptions={bare} tabBar={(props) => <TabBar {...props} />}>
      {tabScreens}
    </Tab.Navigator>
  );
}

export function Navigator() {
  return (
    <Stack.Navigator screenOptions={bare} screenLayout={guarded}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {modalScreens}
    </Stack.Navigator>
  );
}

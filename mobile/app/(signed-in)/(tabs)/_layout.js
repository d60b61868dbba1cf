// The six tabs.
import { Tabs } from 'expo-router/js-tabs';
import { TAB_ROUTES, TabBar } from '../../../components/layout/TabBar.js';

export default function TabLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TAB_ROUTES.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

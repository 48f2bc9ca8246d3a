import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useWindowDimensions } from 'react-native';
import { TabBar, TABS } from '../../components/shell/TabBar';
import { TabScene } from '../../components/shell/TabScene';
import { useSetting } from '../../hooks/use-settings';
import { usePalette } from '../../theme';

export default function TabsLayout() {
  const [isSetupComplete] = useSetting('isSetupComplete');
  const { width, height } = useWindowDimensions();
  const sceneStyle = { backgroundColor: usePalette().page };
  const isRail = width > height;

  if (!isSetupComplete) return <Redirect href="/setup" />;
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} isRail={isRail} />}
      screenLayout={({ children }) => <TabScene isRail={isRail}>{children}</TabScene>}
      screenOptions={{ headerShown: false, sceneStyle, tabBarPosition: isRail ? 'left' : 'bottom' }}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { COMMUNITY_TAB } from '../screens/Community';
import { JOBS_TAB } from '../screens/Jobs';
import { ME_TAB } from '../screens/Me';
import { SHOP_TAB } from '../screens/Shop';
import { SQUARE_TAB } from '../screens/Square';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();
export const TABS = [SQUARE_TAB, JOBS_TAB, SHOP_TAB, COMMUNITY_TAB, ME_TAB];

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export function HomeTabs() {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, getComponent, titleKey, icon, selectedIcon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{ title: t(titleKey), icon, selectedIcon }}
        />
      ))}
    </Tabs.Navigator>
  );
}

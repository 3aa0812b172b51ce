import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { AdhkarListScreen } from '../features/adhkar/list/adhkar-list-screen';
import { AdhanBar } from '../features/alerts/adhan-dock';
import { MiniPlayer } from '../features/recitation/mini-player';
import { MoreScreen } from '../features/settings/more-screen';
import type { TabRoutes } from '../routes/root-routes';
import { CrashBoundary } from './crash-boundary';
import { ErrorBoundary } from './error-boundary';
import { TabBar } from './tab-bar';
import { HomeTab } from './tabs/home-tab';
import { PrayerTab } from './tabs/prayer-tab';
import { QuranTab } from './tabs/quran-tab';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      tabBar={(props) => (
        <>
          <ErrorBoundary>
            <MiniPlayer />
          </ErrorBoundary>
          <AdhanBar />
          <TabBar {...props} />
        </>
      )}
    >
      <Tab.Screen name="Home" component={HomeTab} />
      <Tab.Screen name="Adhkar" component={AdhkarListScreen} />
      <Tab.Screen name="Quran" component={QuranTab} />
      <Tab.Screen name="Prayer" component={PrayerTab} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}

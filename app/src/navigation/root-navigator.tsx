import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAtomValue } from 'jotai/react';
import { useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { Dimensions } from 'react-native';

import { AdhanDock } from '../features/alerts/adhan-dock';
import type { RootRoutes, StackRoutes } from '../routes/root-routes';
import { onboardingStepAtom } from '../state/settings/settings';
import { getStatusBarStyle, StatusBarStyleContext } from '../ui/screen/status-bar-style';
import { useTheme } from '../ui/theme';
import { LINKING } from './linking';
import { OnboardingFlow } from './onboarding-flow';
import { PickerProvider } from './picker-provider';
import { ScreenChangeGuard } from './screen-change-guard';
import { STACK_SCREENS } from './stack-screens';
import { TabNavigator } from './tab-navigator';
import { useNotificationLinks } from './use-notification-links';
import { useSignInResumption } from './use-sign-in-resumption';

const Stack = createNativeStackNavigator<RootRoutes>();

const MIN_TABLET_SIZE = 600;

/** A tablet rotates on every screen, and a phone only in the Quran reader. */
function getDefaultOrientation(): 'default' | 'portrait_up' {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= MIN_TABLET_SIZE ? 'default' : 'portrait_up';
}

function TabsRoute(): ReactNode {
  const onboardingStep = useAtomValue(onboardingStepAtom);
  return onboardingStep === 'complete' ? <TabNavigator /> : <OnboardingFlow step={onboardingStep} />;
}

function useNavigationTheme(): Theme {
  const { colors, colorScheme } = useTheme();
  return useMemo(() => {
    const { primary, background, surface, text, border, accent } = colors;
    return {
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { primary, background, card: surface, text, border, notification: accent },
    };
  }, [colors, colorScheme]);
}

interface RootNavigatorProps {
  /** Ignores the deep link that launched the app. */
  startsAtHome: boolean;
  /** Called when the first screen has rendered. */
  onReady: () => void;
}

export function RootNavigator({ startsAtHome, onReady }: RootNavigatorProps): ReactNode {
  const { colorScheme, isRightToLeft } = useTheme();
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  const [isReady, setIsReady] = useState(false);
  useSignInResumption(navigationRef, isReady);
  useNotificationLinks(navigationRef, isReady);
  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => {
        setIsReady(true);
        onReady();
      }}
      linking={LINKING}
      initialState={startsAtHome ? { routes: [{ name: 'Tabs' }] } : undefined}
      theme={useNavigationTheme()}
      direction={isRightToLeft ? 'rtl' : 'ltr'}
    >
      <PickerProvider>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            orientation: getDefaultOrientation(),
            statusBarStyle: getStatusBarStyle(colorScheme),
          }}
          screenLayout={({ options, children }) => (
            <StatusBarStyleContext value={options.statusBarStyle}>{children}</StatusBarStyleContext>
          )}
          layout={({ state, children }) => (
            <AdhanDock routeName={state.routes[state.index]?.name}>
              <ScreenChangeGuard routeKey={state.routes[state.index]?.key}>{children}</ScreenChangeGuard>
            </AdhanDock>
          )}
        >
          <Stack.Screen name="Tabs" component={TabsRoute} />
          {Object.entries(STACK_SCREENS).map(([name, { getComponent, options }]) => (
            <Stack.Screen
              key={name}
              name={name as keyof StackRoutes}
              getComponent={getComponent as () => ComponentType}
              options={options}
            />
          ))}
        </Stack.Navigator>
      </PickerProvider>
    </NavigationContainer>
  );
}

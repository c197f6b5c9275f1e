import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { deferredScreen } from '@/app/deferredScreen';
import type { TabRoutes } from '@/app/routes';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { LARGE_TEXT_SCALE, size } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { TodayScreen } from './TodayScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, [resting: IconName, selected: IconName]> = {
  Today: ['home-outline', 'home'],
  Practice: ['layers-outline', 'layers'],
  Exams: ['document-text-outline', 'document-text'],
  Progress: ['stats-chart-outline', 'stats-chart'],
};

const PracticeScreen = deferredScreen('PracticeScreen');
const ExamsScreen = deferredScreen('ExamsScreen');
const ProgressScreen = deferredScreen('ProgressScreen');

/** On the web, tabs are only stacked, which leaves the covered ones in the keyboard's path. */
function ShownWhenFocused({ children }: PropsWithChildren): ReactElement {
  return <View style={useIsFocused() ? styles.shown : styles.hidden}>{children}</View>;
}

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <ShownWhenFocused>{children}</ShownWhenFocused>}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: size.tabBar + bottom, backgroundColor: colors.card },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={ICONS[route.name][focused ? 1 : 0]}
            color={focused ? 'main' : 'secondary'}
            size={24}
          />
        ),
        tabBarLabel: ({ focused }) => (
          <AppText
            variant="tab"
            color={focused ? 'main' : 'secondary'}
            mostScale={LARGE_TEXT_SCALE}
          >
            {route.name}
          </AppText>
        ),
      })}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Practice" component={PracticeScreen} />
      <Tab.Screen name="Exams" component={ExamsScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});

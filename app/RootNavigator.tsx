import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useTheme } from '@/hooks/useTheme';

import { deferredScreen, laterScreens } from './deferredScreen';
import { linking } from './linking';
import type { StackRoutes } from './routes';
import { TabNavigator } from './tabs/TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const SettingsScreen = deferredScreen('SettingsScreen');
const SessionScreen = deferredScreen('SessionScreen');
const SummaryScreen = deferredScreen('SummaryScreen');
const ExamScreen = deferredScreen('ExamScreen');
const ResultScreen = deferredScreen('ResultScreen');
const AnswerScreen = deferredScreen('AnswerScreen');

/** Code scrolls sideways on these screens, which the iOS back gesture would fight. */
const NO_BACK_GESTURE = { gestureEnabled: false };

export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const isStill = useReducedMotion();
  useEffect(() => laterScreens.load(), []);
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      background: colors.page,
      card: colors.card,
      border: colors.hairline,
    },
  };
  return (
    <NavigationContainer linking={linking} theme={theme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isStill ? 'none' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Session" component={SessionScreen} options={NO_BACK_GESTURE} />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="Exam" component={ExamScreen} options={NO_BACK_GESTURE} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="Answer" component={AnswerScreen} options={NO_BACK_GESTURE} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { accountsScreens } from '../features/accounts/routes';
import { chatScreens } from '../features/chat/routes';
import { helpersScreens } from '../features/helpers/routes';
import { jobsScreens } from '../features/jobs/routes';
import { legalScreens } from '../features/legal/routes';
import { matchingScreens } from '../features/matching/routes';
import { moneyScreens } from '../features/money/routes';
import { offersScreens } from '../features/offers/routes';
import { profileScreens } from '../features/profile/routes';
import { requestsScreens } from '../features/requests/routes';
import { reviewsScreens } from '../features/reviews/routes';
import { safetyScreens } from '../features/safety/routes';
import { tutorialScreens } from '../features/tutorial/routes';
import { useSession } from '../session/session';
import { useTheme } from '../ui/theme';
import { withdrawRetry } from '../ui/toast';
import type { Routes, Screens } from './routes';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator();

const signedOutScreens: Screens = { ...accountsScreens, ...legalScreens };

const signedInScreens: Screens = {
  Tabs: { component: Tabs },
  ...tutorialScreens,
  ...profileScreens,
  ...helpersScreens,
  ...requestsScreens,
  ...matchingScreens,
  ...chatScreens,
  ...offersScreens,
  ...jobsScreens,
  ...moneyScreens,
  ...reviewsScreens,
  ...safetyScreens,
  ...legalScreens,
};

function useFirstRoutes(): (keyof Routes)[] {
  const { token, isNewcomer, hasSignedIn } = useSession((session) => session);
  if (token) return isNewcomer ? ['Tabs', 'Tutorial'] : ['Tabs'];
  return [hasSignedIn ? 'SignIn' : 'CreateAccount'];
}

function useNavigationTheme() {
  const { dark, colors } = useTheme();
  return {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accent,
      background: colors.ground,
      card: colors.surface,
      text: colors.ink,
      border: colors.line,
      notification: colors.danger,
    },
  };
}

export function Navigator() {
  const { t } = useTranslation();
  const screens = useSession((session) => (session.token ? signedInScreens : signedOutScreens));
  const routes = useFirstRoutes().map((name) => ({ name }));

  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      initialState={{ routes }}
      onStateChange={withdrawRetry}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, { component, options }]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

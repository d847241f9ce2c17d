import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import House from 'lucide-react-native/icons/house';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLanguageOnAccount } from '../features/accounts/data';
import { HomeScreen } from '../features/home/home-screen';
import { PastJobsScreen } from '../features/home/past-jobs-screen';
import { useNotifications } from '../features/notifications/data';
import { NotificationsScreen } from '../features/notifications/notifications-screen';
import { usePushRegistration } from '../features/notifications/use-push';
import { usePushTaps } from '../features/notifications/use-push-taps';
import { ProfileScreen } from '../features/profile/profile-screen';
import { Icon } from '../ui/icon';
import { Stack } from '../ui/layout';
import { typeScale } from '../ui/text';
import { radius, TARGET, useTheme } from '../ui/theme';
import type { TabParams } from './routes';

const Tab = createBottomTabNavigator<TabParams>();

const icons = { Home: House, PastJobs: ClipboardCheck, Notifications: Bell, Profile: UserRound };

const BAR_HEIGHT = 64;

/** The bottom of every signed-in stack, and so the place for what lasts as long as the session. */
export function Tabs() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const unread = useNotifications().firstPage?.unreadCount ?? 0;
  useLanguageOnAccount();
  usePushRegistration();
  usePushTaps();

  const unreadBadge = {
    tabBarBadge: unread > 99 ? '99+' : unread,
    tabBarBadgeStyle: { end: -10, color: colors.surface, fontFamily: typeScale.label.fontFamily },
    tabBarAccessibilityLabel: t('shell.unreadNotifications', { unread }),
  };

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`shell.tabs.${route.name}`),
        tabBarInactiveTintColor: colors.inkSoft,
        tabBarLabelPosition: 'below-icon',
        // Smaller than any other text, so that the longest label fits a quarter of a 320-point screen.
        tabBarLabelStyle: { ...typeScale.label, fontSize: 12, fontWeight: 'normal' },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom, paddingTop: 2 },
        tabBarIcon: ({ focused }) => (
          <Stack
            align="center"
            padding="xs"
            style={[
              { width: TARGET, borderRadius: radius.control },
              focused && { backgroundColor: colors.accentSoft },
            ]}
          >
            <Icon icon={icons[route.name]} size={20} tone={focused ? 'accent' : 'inkSoft'} />
          </Stack>
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="PastJobs" component={PastJobsScreen} />
      <Tab.Screen
        name="Notifications"
        component={NotificationsScreen}
        options={unread > 0 ? unreadBadge : {}}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabParams = Record<'Home' | 'PastJobs' | 'Notifications' | 'Profile', undefined>;

/** Each feature's routes.ts adds its own, so that a screen can lead to another without importing it. */
export interface RouteParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

export type Routes = { [Name in keyof RouteParams]: RouteParams[Name] };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** A feature's screens, by route. */
export type Screens = {
  [Name in keyof Routes]?: {
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<Routes>>();

import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Diary: undefined;
};

export type DrawerRoutes = {Tabs: NavigatorScreenParams<TabRoutes> | undefined};

export type StackRoutes = {
  Main: NavigatorScreenParams<DrawerRoutes> | undefined;
  QuickEntry: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

import type {NavigatorScreenParams} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {AccountRoutes} from './stacks/accountScreens';
import type {ClubRoutes} from './stacks/clubScreens';
import type {DiaryRoutes} from './stacks/diaryScreens';
import type {GatheringRoutes} from './stacks/gatheringScreens';
import type {HumidorRoutes} from './stacks/humidorScreens';

export type TabRoutes = {
  Home: undefined;
  Diary: undefined;
  Humidor: undefined;
  Gatherings: undefined;
  Register: undefined;
};

export type DrawerRoutes = {Tabs: NavigatorScreenParams<TabRoutes> | undefined};

export type StackRoutes = {
  Main: NavigatorScreenParams<DrawerRoutes> | undefined;
} & DiaryRoutes &
  HumidorRoutes &
  GatheringRoutes &
  ClubRoutes &
  AccountRoutes;

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export const Stack = createNativeStackNavigator<StackRoutes>();

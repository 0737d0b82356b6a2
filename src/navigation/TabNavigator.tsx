import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type {DrawerScreenProps} from '@react-navigation/drawer';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../components/Icon';
import type {IconName} from '../components/icons';
import {DiaryScreen} from '../screens/diary/DiaryScreen';
import {TodayScreen} from '../screens/home/TodayScreen';
import {HumidorScreen} from '../screens/humidor/HumidorScreen';
import {GatheringListScreen} from '../screens/gatherings/GatheringListScreen';
import {RegisterScreen} from '../screens/register/RegisterScreen';
import {FloatingTabBar} from './FloatingTabBar';
import type {DrawerRoutes, TabRoutes} from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

function buildTabOptions(
  title: string,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({focused, size}) => (
      <Icon
        name={icon}
        size={size}
        isFilled={focused}
        color={focused ? 'onPrimary' : 'textSecondary'}
      />
    ),
  };
}

export function TabNavigator({
  navigation,
  route,
}: DrawerScreenProps<DrawerRoutes, 'Tabs'>): ReactNode {
  const {t} = useTranslation('navigation', {keyPrefix: 'tabs'});

  // A screen that was opened from the drawer can select a tab, which the drawer would still cover.
  useEffect(() => {
    if (route.params) {
      navigation.closeDrawer();
    }
  }, [navigation, route.params]);

  return (
    <Tabs.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <FloatingTabBar {...props} />}>
      <Tabs.Screen
        name="Home"
        component={TodayScreen}
        options={buildTabOptions(t('Home'), 'home')}
      />
      <Tabs.Screen
        name="Diary"
        component={DiaryScreen}
        options={buildTabOptions(t('Diary'), 'diary')}
      />
      <Tabs.Screen
        name="Humidor"
        component={HumidorScreen}
        options={buildTabOptions(t('Humidor'), 'box')}
      />
      <Tabs.Screen
        name="Gatherings"
        component={GatheringListScreen}
        options={buildTabOptions(t('Gatherings'), 'calendar')}
      />
      <Tabs.Screen
        name="Register"
        component={RegisterScreen}
        options={buildTabOptions(t('Register'), 'bookmark')}
      />
    </Tabs.Navigator>
  );
}

import {createDrawerNavigator} from '@react-navigation/drawer';
import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {ClubMenuScreen} from '../screens/menu/ClubMenuScreen';
import type {DrawerRoutes} from './routes';
import {TabNavigator} from './TabNavigator';

const Drawer = createDrawerNavigator<DrawerRoutes>();

export function MenuNavigator(): ReactNode {
  const {width} = useWindowDimensions();
  return (
    <Drawer.Navigator
      drawerContent={({navigation}) => (
        <ClubMenuScreen onClose={navigation.closeDrawer} />
      )}
      // An edge swipe would compete with Android's back gesture; a swipe still closes the drawer.
      screenOptions={{
        headerShown: false,
        drawerPosition: 'right',
        drawerType: 'slide',
        drawerStyle: {width},
        swipeEdgeWidth: 0,
      }}>
      <Drawer.Screen name="Tabs" component={TabNavigator} />
    </Drawer.Navigator>
  );
}

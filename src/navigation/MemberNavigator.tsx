import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import {QuickEntryScreen} from '../screens/diary/QuickEntryScreen';
import {MenuNavigator} from './MenuNavigator';
import type {StackRoutes} from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

// No screen uses a native modal presentation: on iOS it would cover sheets, toasts and the lock.
export function MemberNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Main" component={MenuNavigator} />
      <Stack.Screen name="QuickEntry" component={QuickEntryScreen} />
    </Stack.Navigator>
  );
}

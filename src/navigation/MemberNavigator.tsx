import type {ReactNode} from 'react';
import {MenuNavigator} from './MenuNavigator';
import {Stack} from './routes';
import {accountScreens} from './stacks/accountScreens';
import {clubScreens} from './stacks/clubScreens';
import {diaryScreens} from './stacks/diaryScreens';
import {gatheringScreens} from './stacks/gatheringScreens';
import {humidorScreens} from './stacks/humidorScreens';

// No screen uses a native modal presentation: on iOS it would cover sheets, toasts and the lock.
export function MemberNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Main" component={MenuNavigator} />
      {diaryScreens}
      {humidorScreens}
      {gatheringScreens}
      {clubScreens}
      {accountScreens}
    </Stack.Navigator>
  );
}

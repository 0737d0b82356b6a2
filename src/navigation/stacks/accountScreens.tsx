import {AboutScreen} from '../../screens/account/AboutScreen';
import {AccountDeletionScreen} from '../../screens/account/AccountDeletionScreen';
import {AccountScreen} from '../../screens/account/AccountScreen';
import {LockSetupScreen} from '../../screens/account/LockSetupScreen';
import {PasswordChangeScreen} from '../../screens/account/PasswordChangeScreen';
import {SeatScreen} from '../../screens/account/SeatScreen';
import {Stack} from '../routes';

export type AccountRoutes = {
  Account: undefined;
  Seat: undefined;
  LockSetup: undefined;
  PasswordChange: undefined;
  AccountDeletion: undefined;
  About: undefined;
};

export const accountScreens = (
  <>
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="Seat" component={SeatScreen} />
    <Stack.Screen name="LockSetup" component={LockSetupScreen} />
    <Stack.Screen name="PasswordChange" component={PasswordChangeScreen} />
    <Stack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </>
);

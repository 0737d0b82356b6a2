import {AttendeeListScreen} from '../../screens/checkIn/AttendeeListScreen';
import {PassScannerScreen} from '../../screens/checkIn/PassScannerScreen';
import {GatheringDetailScreen} from '../../screens/gatherings/GatheringDetailScreen';
import {PassScreen} from '../../screens/gatherings/PassScreen';
import {Stack} from '../routes';

export type GatheringRoutes = {
  GatheringDetail: {gatheringId: string};
  Pass: {gatheringId: string};
  PassScanner: undefined;
  AttendeeList: {gatheringId: string};
};

export const gatheringScreens = (
  <>
    <Stack.Screen name="GatheringDetail" component={GatheringDetailScreen} />
    <Stack.Screen name="Pass" component={PassScreen} />
    <Stack.Screen name="PassScanner" component={PassScannerScreen} />
    <Stack.Screen name="AttendeeList" component={AttendeeListScreen} />
  </>
);

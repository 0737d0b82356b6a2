import {ConditionsScreen} from '../../screens/conditions/ConditionsScreen';
import {ReadingFormScreen} from '../../screens/conditions/ReadingFormScreen';
import {AgeingCalendarScreen} from '../../screens/humidor/AgeingCalendarScreen';
import {BoxDetailScreen} from '../../screens/humidor/BoxDetailScreen';
import {BoxFormScreen} from '../../screens/humidor/BoxFormScreen';
import type {StockOperation} from '../../screens/humidor/stockForm';
import {StockFormScreen} from '../../screens/humidor/StockFormScreen';
import {PairingsScreen} from '../../screens/pairings/PairingsScreen';
import {Stack} from '../routes';

export type HumidorRoutes = {
  BoxForm: {boxId?: string; registerCigarId?: string} | undefined;
  BoxDetail: {boxId: string};
  StockForm: {boxId: string; operation: StockOperation};
  AgeingCalendar: undefined;
  Conditions: undefined;
  ReadingForm: undefined;
  Pairings: undefined;
};

export const humidorScreens = (
  <>
    <Stack.Screen name="BoxForm" component={BoxFormScreen} />
    <Stack.Screen name="BoxDetail" component={BoxDetailScreen} />
    <Stack.Screen name="StockForm" component={StockFormScreen} />
    <Stack.Screen name="AgeingCalendar" component={AgeingCalendarScreen} />
    <Stack.Screen name="Conditions" component={ConditionsScreen} />
    <Stack.Screen name="ReadingForm" component={ReadingFormScreen} />
    <Stack.Screen name="Pairings" component={PairingsScreen} />
  </>
);

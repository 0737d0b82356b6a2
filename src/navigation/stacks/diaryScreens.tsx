import type {TastingFormRequest} from '../../domain/diary/initialTastingForm';
import {DiaryStatisticsScreen} from '../../screens/diary/DiaryStatisticsScreen';
import {QuickEntryScreen} from '../../screens/diary/QuickEntryScreen';
import {ShareCardScreen} from '../../screens/diary/ShareCardScreen';
import {TastingDetailScreen} from '../../screens/diary/TastingDetailScreen';
import {TastingFormScreen} from '../../screens/diary/TastingFormScreen';
import {RegisterCigarScreen} from '../../screens/register/RegisterCigarScreen';
import {Stack} from '../routes';

export type DiaryRoutes = {
  QuickEntry: undefined;
  TastingForm: TastingFormRequest | undefined;
  TastingDetail: {tastingId: string};
  ShareCard: {tastingId: string};
  DiaryStatistics: undefined;
  RegisterCigar: {cigarId: string};
};

export const diaryScreens = (
  <>
    <Stack.Screen name="QuickEntry" component={QuickEntryScreen} />
    <Stack.Screen
      name="TastingForm"
      component={TastingFormScreen}
      // A full-screen back gesture would compete with the score sliders.
      options={{fullScreenGestureEnabled: false}}
    />
    <Stack.Screen name="TastingDetail" component={TastingDetailScreen} />
    <Stack.Screen name="ShareCard" component={ShareCardScreen} />
    <Stack.Screen name="DiaryStatistics" component={DiaryStatisticsScreen} />
    <Stack.Screen name="RegisterCigar" component={RegisterCigarScreen} />
  </>
);

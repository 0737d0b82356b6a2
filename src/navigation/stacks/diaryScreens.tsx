import {QuickEntryScreen} from '../../screens/diary/QuickEntryScreen';
import {Stack} from '../routes';

export type DiaryRoutes = {
  QuickEntry: undefined;
  TastingForm:
    {tastingId?: string; registerCigarId?: string; boxId?: string} | undefined;
  TastingDetail: {tastingId: string};
  RegisterCigar: {cigarId: string};
};

export const diaryScreens = (
  <>
    <Stack.Screen name="QuickEntry" component={QuickEntryScreen} />
  </>
);

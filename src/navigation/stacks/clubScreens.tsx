import {AcademyScreen} from '../../screens/academy/AcademyScreen';
import {LessonScreen} from '../../screens/academy/LessonScreen';
import {DeskInboxScreen} from '../../screens/desk/DeskInboxScreen';
import {DeskThreadListScreen} from '../../screens/desk/DeskThreadListScreen';
import {DeskThreadScreen} from '../../screens/desk/DeskThreadScreen';
import {NewDeskThreadScreen} from '../../screens/desk/NewDeskThreadScreen';
import {LetterListScreen} from '../../screens/letters/LetterListScreen';
import {LetterScreen} from '../../screens/letters/LetterScreen';
import {LoungeMapScreen} from '../../screens/lounges/LoungeMapScreen';
import {Stack} from '../routes';

export type ClubRoutes = {
  LoungeMap: undefined;
  Academy: undefined;
  Lesson: {lessonId: string};
  LetterList: undefined;
  Letter: {letterId: string};
  DeskThreadList: undefined;
  NewDeskThread: {requestSubject?: string} | undefined;
  DeskThread: {threadId: string};
  DeskInbox: undefined;
};

export const clubScreens = (
  <>
    <Stack.Screen
      name="LoungeMap"
      component={LoungeMapScreen}
      // A swipe on the map pans it. A swipe from the edge still goes back.
      options={{fullScreenGestureEnabled: false}}
    />
    <Stack.Screen name="Academy" component={AcademyScreen} />
    <Stack.Screen name="Lesson" component={LessonScreen} />
    <Stack.Screen name="LetterList" component={LetterListScreen} />
    <Stack.Screen
      name="Letter"
      component={LetterScreen}
      getId={({params}) => params.letterId}
    />
    <Stack.Screen name="DeskThreadList" component={DeskThreadListScreen} />
    <Stack.Screen name="NewDeskThread" component={NewDeskThreadScreen} />
    <Stack.Screen
      name="DeskThread"
      component={DeskThreadScreen}
      // A notification for another thread must not reuse this screen and its draft.
      getId={({params}) => params.threadId}
    />
    <Stack.Screen name="DeskInbox" component={DeskInboxScreen} />
  </>
);

export type ClubRoutes = {
  LoungeMap: undefined;
  Academy: undefined;
  LetterList: undefined;
  Letter: {letterId: string};
  DeskThreadList: undefined;
  DeskThread: {threadId: string};
  DeskInbox: undefined;
};

export const clubScreens = <></>;

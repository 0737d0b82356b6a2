export type GatheringRoutes = {
  GatheringDetail: {gatheringId: string};
  Pass: {gatheringId: string};
  PassScanner: undefined;
};

export const gatheringScreens = <></>;

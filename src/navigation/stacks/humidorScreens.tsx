export type HumidorRoutes = {
  BoxForm: {boxId?: string; registerCigarId?: string} | undefined;
  BoxDetail: {boxId: string};
  AgeingCalendar: undefined;
  Pairings: undefined;
};

export const humidorScreens = <></>;

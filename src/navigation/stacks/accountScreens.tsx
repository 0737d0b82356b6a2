export type AccountRoutes = {Account: undefined; Seat: undefined};

export const accountScreens = <></>;

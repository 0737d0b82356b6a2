export type BackgroundFetchGateway = object;

export type ShareGateway = object;

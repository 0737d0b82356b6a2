export type NotificationGateway = object;

export type CalendarGateway = object;

import type {CalendarGateway} from '../CalendarGateway';

export const calendarGateway: CalendarGateway = {};

import type {NotificationGateway} from '../NotificationGateway';

export const notificationGateway: NotificationGateway = {};

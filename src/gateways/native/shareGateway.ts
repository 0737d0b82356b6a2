import type {ShareGateway} from '../ShareGateway';

export const shareGateway: ShareGateway = {};

import type {BackgroundFetchGateway} from '../BackgroundFetchGateway';

export const backgroundFetchGateway: BackgroundFetchGateway = {};

import type {BiometricsGateway} from '../BiometricsGateway';

export const biometricsGateway: BiometricsGateway = {};

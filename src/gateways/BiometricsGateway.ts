export type BiometricsGateway = object;

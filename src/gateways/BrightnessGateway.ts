export type BrightnessGateway = object;

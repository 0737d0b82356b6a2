import type {BrightnessGateway} from '../BrightnessGateway';

export const brightnessGateway: BrightnessGateway = {};

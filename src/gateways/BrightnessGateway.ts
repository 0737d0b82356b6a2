export interface BrightnessGateway {
  maximizeBrightness(): Promise<void>;
  /** Returns the screen to the level it had before `maximizeBrightness`. */
  restoreBrightness(): Promise<void>;
}

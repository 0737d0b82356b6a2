declare module 'react-native-screen-brightness' {
  /** Levels are in 0..1. */
  const ScreenBrightness: {
    getBrightness(): Promise<number>;
    setBrightness(level: number): Promise<number>;
    /** Android only. */
    setAppBrightness(level: number): Promise<number>;
  };
  export default ScreenBrightness;
}

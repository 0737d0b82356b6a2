export interface BackgroundFetchGateway {
  /** Runs `task`, which must not reject, whenever the system wakes the app. Call it at startup. */
  registerTask(task: () => Promise<void>): void;
  /** False if Background App Refresh is off on iOS, or background activity is restricted on Android. */
  isAvailable(): Promise<boolean>;
}

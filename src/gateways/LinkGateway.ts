export interface LinkGateway {
  /** Passes `url` to the browser or another app. Rejects if no app can open it. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

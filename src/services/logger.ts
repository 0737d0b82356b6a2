/** Writes a handled failure to the device log. Nothing is sent off the phone. */
export function logWarning(message: string, cause: unknown): void {
  console.warn(`[Anilla] ${message}`, cause);
}

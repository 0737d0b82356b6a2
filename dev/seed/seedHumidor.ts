export async function seedHumidor(now: Date): Promise<void> {
  void now;
}

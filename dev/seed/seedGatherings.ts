export async function seedGatherings(now: Date): Promise<void> {
  void now;
}

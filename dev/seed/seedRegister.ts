export async function seedRegister(now: Date): Promise<void> {
  void now;
}

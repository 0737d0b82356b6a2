export async function seedClubContent(now: Date): Promise<void> {
  void now;
}

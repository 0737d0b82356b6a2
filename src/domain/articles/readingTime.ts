const WORDS_PER_MINUTE = 200;

export function estimateReadingMinutes(text: string): number {
  return Math.ceil(text.split(/\s+/).length / WORDS_PER_MINUTE);
}

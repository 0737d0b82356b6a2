export const THIRD_INDEXES = [0, 1, 2] as const;

import type {CigarMark} from '../../models/cigarMark';

export const MARK_NAMES = ['wantToTry', 'tried', 'favourite'] as const;

export type MarkName = (typeof MARK_NAMES)[number];
export type MarksByCigarId = ReadonlyMap<string, CigarMark>;

import {useMemo} from 'react';
import {isLetterUnread, listIssuedLetters} from '../../domain/letters/letters';
import {letterSource, type Letter} from '../../models/letter';
import {useToday} from '../app/useClock';
import type {LoadState} from '../content/loadState';
import {useDocuments} from '../content/useDocuments';
import {useReadIds} from '../content/useReadIds';
import {useMember} from '../session/useSession';

interface LettersState extends LoadState {
  /** The issued letters, newest first. */
  letters: Letter[];
  unreadIds: string[];
  markAllAsRead: () => Promise<void>;
}

export function useLetters(): LettersState {
  const {documents, ...state} = useDocuments(letterSource);
  const {readIds, isLoading, markAsRead} = useReadIds('setting/readLetterIds');
  const {memberSince} = useMember();
  const today = useToday();
  const letters = useMemo(
    () => listIssuedLetters(documents, today),
    [documents, today],
  );
  const unreadIds = letters
    .filter(
      letter => !isLoading && isLetterUnread(letter, readIds, memberSince),
    )
    .map(letter => letter.id);
  return {
    ...state,
    letters,
    unreadIds,
    markAllAsRead: () => markAsRead(unreadIds),
  };
}

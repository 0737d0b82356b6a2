import {useMemo} from 'react';
import {sortLounges} from '../../domain/lounges/loungeClusters';
import {loungeSource, type Lounge} from '../../models/lounge';
import {useDocuments, type DocumentsState} from '../content/useDocuments';

export function useLounges(): DocumentsState<Lounge> {
  const state = useDocuments(loungeSource);
  const documents = useMemo(
    () => sortLounges(state.documents),
    [state.documents],
  );
  return {...state, documents};
}

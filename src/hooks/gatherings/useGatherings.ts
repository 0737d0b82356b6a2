import {gatheringSource, type Gathering} from '../../models/gathering';
import {useDocuments, type DocumentsState} from '../content/useDocuments';

export function useGatherings(): DocumentsState<Gathering> {
  return useDocuments(gatheringSource);
}

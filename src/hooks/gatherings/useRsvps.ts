import {useMemo} from 'react';
import {createRsvpSource, type Rsvp} from '../../models/rsvp';
import {useDocuments, type DocumentsState} from '../content/useDocuments';
import {useMemberSession} from '../session/useSession';

/** The member's own RSVPs. Their cache holds the pass tokens, so that a pass opens offline. */
export function useRsvps(): DocumentsState<Rsvp> {
  const {memberId} = useMemberSession();
  return useDocuments(useMemo(() => createRsvpSource(memberId), [memberId]));
}

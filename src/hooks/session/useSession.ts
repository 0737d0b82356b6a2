import {createContext} from 'react';
import {useStore, type StoreApi} from 'zustand';
import type {Member} from '../../models/member';
import type {MemberSession} from '../../store/memberSession';
import type {SessionState} from '../../store/sessionStore';
import {useRequiredContext} from '../app/useRequiredContext';

export const SessionStoreContext = createContext<StoreApi<SessionState> | null>(
  null,
);
export const MemberSessionContext = createContext<MemberSession | null>(null);

export function useSessionState(): SessionState {
  return useStore(
    useRequiredContext(SessionStoreContext, 'SessionStoreContext'),
  );
}

export function useMemberSession(): MemberSession {
  return useRequiredContext(MemberSessionContext, 'MemberSessionContext');
}

export function useMember(): Member {
  return useStore(useMemberSession().memberStore);
}

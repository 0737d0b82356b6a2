import {useRef, useState} from 'react';
import {describeError} from '../../i18n/errorMessages';
import type {CheckInResult} from '../../models/callables/checkIn';
import {checkInByCode} from '../../services/checkInService';
import {useGateways} from '../app/useAppDependencies';
import {useMemberSession} from '../session/useSession';

export type PassScan =
  | {outcome: 'idle'}
  | {outcome: 'pending'}
  | {outcome: 'failed'; message: string}
  | CheckInResult;

interface PassScanControls {
  scan: PassScan;
  /** Checks in the first code, and ignores every later one until `resetScan`. */
  submitCode: (code: string) => void;
  resetScan: () => void;
}

export function usePassScan(gatheringId: string): PassScanControls {
  const session = useMemberSession();
  const {haptics} = useGateways();
  const [scan, setScan] = useState<PassScan>({outcome: 'idle'});
  // Camera frames arrive faster than React renders the new state.
  const isIdleRef = useRef(true);

  async function submitCode(code: string): Promise<void> {
    if (!isIdleRef.current) {
      return;
    }
    isIdleRef.current = false;
    setScan({outcome: 'pending'});
    const result = await checkInByCode(session, gatheringId, code).catch(
      (error): PassScan => ({outcome: 'failed', message: describeError(error)}),
    );
    setScan(result);
    haptics.triggerFeedback(
      result.outcome === 'checkedIn' ? 'success' : 'error',
    );
  }

  function resetScan(): void {
    if (scan.outcome !== 'pending') {
      isIdleRef.current = true;
      setScan({outcome: 'idle'});
    }
  }

  return {scan, submitCode, resetScan};
}

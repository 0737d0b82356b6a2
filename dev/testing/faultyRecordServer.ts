import {AppError} from '../../src/models/appError';
import type {RecordServer} from '../../src/services/sync/RecordServer';

/**
 * `lostRequest` never reaches the server. `lostResponse` is applied at once and
 * `delayedRequest` later; the client sees a failure in all three cases.
 */
export type NetworkFault = 'lostRequest' | 'lostResponse' | 'delayedRequest';

export interface FaultPlan {
  fault: NetworkFault;
  /** The number of requests that succeed before `fault` applies to all others. */
  successCount: number;
}

export interface FaultyRecordServer extends RecordServer {
  setFaultPlan(plan: FaultPlan | null): void;
  deliverDelayedRequests(): Promise<void>;
}

export function createFaultyRecordServer(
  server: RecordServer,
): FaultyRecordServer {
  const delayedRequests: (() => Promise<unknown>)[] = [];
  let faultPlan: FaultPlan | null = null;
  let requestCount = 0;

  async function sendRequest<T>(request: () => Promise<T>): Promise<T> {
    requestCount += 1;
    if (!faultPlan || requestCount <= faultPlan.successCount) {
      return request();
    }
    const {fault} = faultPlan;
    if (fault === 'lostResponse') {
      await Promise.allSettled([request()]);
    } else if (fault === 'delayedRequest') {
      delayedRequests.push(request);
    }
    throw new AppError('connectionNeeded', `Injected fault "${fault}"`);
  }

  return {
    downloadPage: (collection, cursor) =>
      sendRequest(() => server.downloadPage(collection, cursor)),
    downloadRecord: (collection, id) =>
      sendRequest(() => server.downloadRecord(collection, id)),
    uploadRecords: records => sendRequest(() => server.uploadRecords(records)),
    setFaultPlan(plan) {
      faultPlan = plan;
      requestCount = 0;
    },
    async deliverDelayedRequests() {
      await Promise.allSettled(
        delayedRequests.splice(0).map(request => request()),
      );
    },
  };
}

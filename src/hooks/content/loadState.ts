export interface LoadState {
  /** `offline` and `error` mean that there is nothing to show. Cached data is `ready`. */
  status: 'loading' | 'ready' | 'offline' | 'error';
  /** Whether the server cannot be reached, so that the data may be out of date. */
  isOffline: boolean;
  refresh: () => Promise<unknown>;
}

export function getLoadStatus(query: {
  hasData: boolean;
  isLoading: boolean;
  isOffline: boolean;
}): LoadState['status'] {
  if (query.hasData) {
    return 'ready';
  }
  if (query.isLoading) {
    return 'loading';
  }
  return query.isOffline ? 'offline' : 'error';
}

const STATUS_PRIORITY = ['offline', 'error', 'loading'] as const;

/** Returns the state of a screen that needs all of `states`. */
export function mergeLoadStates(...states: LoadState[]): LoadState {
  return {
    status:
      STATUS_PRIORITY.find(status =>
        states.some(state => state.status === status),
      ) ?? 'ready',
    isOffline: states.some(state => state.isOffline),
    refresh: () => Promise.all(states.map(state => state.refresh())),
  };
}

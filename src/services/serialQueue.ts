import {Mutex} from 'es-toolkit/promise/mutex';

/** Returns a function that runs its tasks one at a time, in call order. */
export function createSerialQueue(): <T>(task: () => Promise<T>) => Promise<T> {
  const mutex = new Mutex();
  return async task => {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  };
}

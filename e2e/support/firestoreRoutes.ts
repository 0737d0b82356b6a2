import type {Page} from '@playwright/test';
import {EMULATOR_PORTS} from '../../dev/backend/emulatorSettings';

const FIRESTORE_URL_PATTERN = new RegExp(`:${EMULATOR_PORTS.firestore}/`);

/** Leaves the page's Firestore requests unanswered. Sign-in still works. */
export async function blockFirestore(page: Page) {
  await page.route(FIRESTORE_URL_PATTERN, () => {});
}

/** Makes the page's queries of the collections that match `pattern` read `collection` instead. */
export async function redirectQueries(
  page: Page,
  pattern: RegExp,
  collection: string,
) {
  await page.route(FIRESTORE_URL_PATTERN, route =>
    route.continue({
      postData: route.request().postData()?.replace(pattern, collection),
    }),
  );
}

/** Drops the page's timers of 5 s or more, so that a blocked request stays in its loading state. */
export async function disableRequestTimeouts(page: Page) {
  await page.addInitScript(() => {
    const setTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs, ...timerArguments) =>
      delayMs >= 5000 ? 0 : setTimer(callback, delayMs, ...timerArguments);
  });
}

import {expect, type Page} from '@playwright/test';
import {EMULATOR_PORTS} from '../../dev/backend/emulatorSettings';
import {TEST_PASSWORD} from '../../dev/seed/logins';

const BACKEND_URL_PATTERN = new RegExp(
  `:(${Object.values(EMULATOR_PORTS).join('|')})/`,
);

/** Finds visible text. Screens below the current one stay in the DOM. */
export function findText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, {exact: true})
    .and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export function findField(page: Page, name: string) {
  return page.getByRole('textbox', {name, exact: true});
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true}).click();
}

export function pressSheetButton(page: Page, name: string) {
  return page
    .getByRole('dialog')
    .getByRole('button', {name, exact: true})
    .click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', {name}).click();
}

export async function openMenuRow(page: Page, name: string) {
  await pressButton(page, 'Open menu');
  await pressButton(page, new RegExp(`^${name}`));
}

export async function submitCredentials(
  page: Page,
  username: string,
  password = TEST_PASSWORD,
) {
  await findField(page, 'Username').fill(username);
  await findField(page, 'Password').fill(password);
  await pressButton(page, 'Sign in');
}

/** Opens the app on a new phone and signs in as far as Home. */
export async function signIn(page: Page, {username}: {username: string}) {
  await page.goto('/');
  await submitCredentials(page, username);
  await pressButton(page, 'I am of legal smoking age');
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
}

/** Airplane mode. Only the back end is blocked, so that `page.reload()` can restart the app. */
export async function goOffline(page: Page) {
  await page.route(BACKEND_URL_PATTERN, route =>
    route.abort('internetdisconnected'),
  );
  await page.evaluate(() => window.fakeGateways.network.setOnline(false));
}

export async function goOnline(page: Page) {
  await page.unroute(BACKEND_URL_PATTERN);
  await page.evaluate(() => window.fakeGateways.network.setOnline(true));
}

/** The phone reports a connection, but no request is answered. */
export async function blockResponses(page: Page) {
  await page.route(BACKEND_URL_PATTERN, () => {});
}

export async function saveQuickEntry(page: Page, cigarName: string) {
  await pressButton(page, 'Quick entry');
  await findField(page, 'Cigar').fill(cigarName);
  await page.getByRole('radio', {name: '4 stars'}).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
}

import {expect, type Page} from '@playwright/test';
import {writeServerRecords} from '../../dev/backend/serverData';
import {createTestMember} from '../../dev/testing/testMembers';
import {findField, openTab, pressButton, pressSheetButton} from './appActions';

/** `recordsByCollection` maps a private collection to the member's records in it. */
export async function createMemberWithRecords(recordsByCollection) {
  const member = await createTestMember();
  await Promise.all(
    Object.entries(recordsByCollection).map(([collection, records]) =>
      writeServerRecords(member.id, collection, records),
    ),
  );
  return member;
}

export async function openBox(page: Page, name: RegExp) {
  await openTab(page, 'Humidor');
  await pressButton(page, name);
}

export async function openNewBoxForm(page: Page) {
  await openTab(page, 'Humidor');
  await page.getByRole('button', {name: 'Add box'}).first().click();
}

export async function pickDate(page: Page, label: string, date: string) {
  await pressButton(page, new RegExp(`^${label}:`));
  await findField(page, 'Picker value').fill(date);
  await pressSheetButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
}

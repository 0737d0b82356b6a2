import {test as baseTest, expect} from '@playwright/test';

// Chromium and Firestore report each refused request, and react-native-web deprecates
// props that libraries still pass.
const EXPECTED_MESSAGES =
  /Failed to load resource|@firebase\/firestore|pointerEvents is deprecated|"shadow\*" style props|useNativeDriver|BackHandler is not supported|TouchableWithoutFeedback is deprecated|Reduced motion setting/;

/** Fails a test whose page logs an error or a warning. */
export const test = baseTest.extend({
  page: async ({page}, runTest) => {
    const messages: string[] = [];
    page.on('pageerror', error => messages.push(error.stack ?? error.message));
    page.on('console', message => {
      if (
        ['error', 'warning'].includes(message.type()) &&
        !EXPECTED_MESSAGES.test(message.text())
      ) {
        messages.push(message.text());
      }
    });
    await runTest(page);
    expect(messages).toEqual([]);
  },
});

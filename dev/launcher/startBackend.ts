import {writeFileSync} from 'node:fs';
import {
  FAKE_COFFEE_PROVIDER,
  startFakeCoffeeProvider,
} from '../backend/fakeCoffeeProvider';
import {seedClub} from '../seed/seedClub';
import {startEmulators} from './startEmulators';

function writeEnvironmentFile(
  filePath: string,
  variables: Record<string, string>,
): void {
  const lines = Object.entries(variables).map(
    ([name, value]) => `${name}=${value}\n`,
  );
  writeFileSync(filePath, lines.join(''));
}

/** For a parameter missing from these files, the Firebase CLI would prompt or contact Secret Manager. */
function writeFunctionParameters(coffeeProviderUrl: string): void {
  writeEnvironmentFile('functions/.env.local', {
    CLUB_TIME_ZONE: 'Europe/London',
    COFFEE_PROVIDER_NAME: FAKE_COFFEE_PROVIDER.name,
    COFFEE_PROVIDER_URL: coffeeProviderUrl,
  });
  writeEnvironmentFile('functions/.secret.local', {
    COFFEE_PROVIDER_KEY: FAKE_COFFEE_PROVIDER.apiKey,
  });
}

/** Starts and seeds everything that the app connects to. */
export async function startBackend({
  isLanEnabled,
}: {
  isLanEnabled: boolean;
}): Promise<void> {
  const coffeeProvider = await startFakeCoffeeProvider();
  writeFunctionParameters(coffeeProvider.url);
  await startEmulators(isLanEnabled);
  await seedClub();
}

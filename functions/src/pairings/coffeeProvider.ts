import {warn} from 'firebase-functions/logger';
import {AppError} from '../../../src/models/appError';
import {
  coffeeResponseSchema,
  type Coffee,
  type CoffeePairings,
  type CoffeeRequest,
} from '../../../src/models/callables/coffeePairings';

export interface CoffeeProviderConfig {
  name: string;
  url: string;
  apiKey: string;
  timeoutMs: number;
}

async function fetchPairings(
  {name, url, apiKey, timeoutMs}: CoffeeProviderConfig,
  request: CoffeeRequest,
): Promise<Coffee[]> {
  if (!name || !url || !apiKey) {
    throw new Error(
      'COFFEE_PROVIDER_NAME, COFFEE_PROVIDER_URL and COFFEE_PROVIDER_KEY must all be set',
    );
  }
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${apiKey}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(request),
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok) {
    throw new Error(`status must be in 200..299, got ${response.status}`);
  }
  const {pairings} = coffeeResponseSchema.parse(await response.json());
  if (pairings.length !== request.cigars.length) {
    throw new Error(
      `pairings.length must be ${request.cigars.length}, got ${pairings.length}`,
    );
  }
  return pairings;
}

/** Every failure rejects with `coffeeUnavailable`. Its cause goes to the log and not to the app. */
export async function requestCoffeePairings(
  config: CoffeeProviderConfig,
  request: CoffeeRequest,
): Promise<CoffeePairings> {
  try {
    const pairings = await fetchPairings(config, request);
    return {providerName: config.name, pairings};
  } catch (error) {
    warn('The coffee provider request failed', error);
    throw new AppError(
      'coffeeUnavailable',
      'The coffee provider request failed',
    );
  }
}

import {defineSecret, defineString} from 'firebase-functions/params';
import {getCoffeePairingsContract} from '../../../src/models/callables/coffeePairings';
import {defineCallable} from '../defineCallable';
import {requestCoffeePairings} from './coffeeProvider';

const PROVIDER_TIMEOUT_MS = 5000;

const providerName = defineString('COFFEE_PROVIDER_NAME', {default: ''});
const providerUrl = defineString('COFFEE_PROVIDER_URL', {default: ''});
const providerKey = defineSecret('COFFEE_PROVIDER_KEY');

export const getCoffeePairings = defineCallable(
  getCoffeePairingsContract,
  request =>
    requestCoffeePairings(
      {
        name: providerName.value(),
        url: providerUrl.value(),
        apiKey: providerKey.value(),
        timeoutMs: PROVIDER_TIMEOUT_MS,
      },
      request,
    ),
  {secrets: [providerKey]},
);

import {
  getCoffeePairingsContract,
  type CoffeePairings,
  type CoffeeRequest,
} from '../models/callables/coffeePairings';
import type {MemberClient} from './memberClient';

export function fetchCoffeePairings(
  client: MemberClient,
  request: CoffeeRequest,
): Promise<CoffeePairings> {
  return client.callFunction(getCoffeePairingsContract, request);
}

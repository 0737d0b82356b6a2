import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {
  CoffeePairings,
  CoffeeRequest,
} from '../../models/callables/coffeePairings';
import {fetchCoffeePairings} from '../../services/coffeeService';
import {useMemberSession} from '../session/useSession';

export function useCoffeePairings(
  request: CoffeeRequest,
  isEnabled: boolean,
): UseQueryResult<CoffeePairings> {
  const session = useMemberSession();
  return useQuery({
    queryKey: ['coffeePairings', request],
    queryFn: () => fetchCoffeePairings(session, request),
    enabled: isEnabled,
    // Offline, the default network mode would leave the query pending instead of failing it.
    networkMode: 'always',
    refetchOnReconnect: true,
  });
}

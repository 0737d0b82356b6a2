import {createContext} from 'react';
import type {Gateways} from '../../gateways/Gateways';
import type {AppDependencies} from '../../store/appDependencies';
import {useRequiredContext} from './useRequiredContext';

export const AppDependenciesContext = createContext<AppDependencies | null>(
  null,
);

export function useAppDependencies(): AppDependencies {
  return useRequiredContext(AppDependenciesContext, 'AppDependenciesContext');
}

export function useGateways(): Gateways {
  return useAppDependencies().gateways;
}

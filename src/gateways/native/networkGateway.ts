import NetInfo from '@react-native-community/netinfo';
import type {NetworkGateway} from '../NetworkGateway';

// The default reachability check polls a Google host.
NetInfo.configure({reachabilityShouldRun: () => false});

export const networkGateway: NetworkGateway = {
  subscribe(listener) {
    // isConnected is null while unknown; requests are attempted in that state.
    return NetInfo.addEventListener(state =>
      listener(state.isConnected !== false),
    );
  },
};

import {Linking} from 'react-native';
import type {LinkGateway} from '../LinkGateway';

export const linkGateway: LinkGateway = {
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};

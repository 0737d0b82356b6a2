// Android's map. react-native-maps needs a Google key there, so only NativeMapView.ios.tsx imports it.
import type {ReactNode} from 'react';
import {TileMapView} from '../../components/map/TileMapView';
import type {MapViewProps} from '../MapView';

export function NativeMapView(props: MapViewProps): ReactNode {
  return <TileMapView {...props} assetBaseUri="asset:/" />;
}

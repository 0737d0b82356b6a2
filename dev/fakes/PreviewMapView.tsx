import type {ReactNode} from 'react';
import {TileMapView} from '../../src/components/map/TileMapView';
import type {MapViewProps} from '../../src/gateways/MapView';

/** Android's map, with the tiles that the preview's server provides. */
export function PreviewMapView(props: MapViewProps): ReactNode {
  return <TileMapView {...props} assetBaseUri="/" />;
}

import {fireEvent, render, screen} from '@testing-library/react-native';
import {Image} from 'react-native';
import {NativeMapView as IosMapView} from './NativeMapView.ios';
import {NativeMapView as AndroidMapView} from './NativeMapView.tsx';

jest.mock('react-native-fs', () => ({MainBundlePath: '/My Apps/Anilla.app'}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  UrlTile: 'UrlTile',
}));

function renderMap(MapView) {
  const marker = {
    id: 'london',
    coordinate: {lat: 51.5, lng: 0},
    count: 2,
    label: 'London',
    accessibilityLabel: 'London: 2 lounges',
    isSelected: false,
    onPress: jest.fn(),
  };
  const onCameraChange = jest.fn();
  render(
    <MapView
      size={{width: 256, height: 512}}
      targetCamera={{x: 0.75, y: 0.5, zoom: 2}}
      markers={[marker]}
      onCameraChange={onCameraChange}
    />,
  );
  return {marker, onCameraChange};
}

describe.each([
  ['iOS', IosMapView],
  ['Android', AndroidMapView],
])('the map on %s', (_platform, MapView) => {
  it('reports a press on a pin', () => {
    const {marker} = renderMap(MapView);

    fireEvent.press(screen.getByRole('button', {name: 'London: 2 lounges'}));

    expect(marker.onPress).toHaveBeenCalledTimes(1);
  });
});

describe('NativeMapView on Android', () => {
  it('reads tiles from the assets', () => {
    renderMap(AndroidMapView);

    expect(
      screen.UNSAFE_getAllByType(Image).map(({props}) => props.source.uri),
    ).toContain('asset:/tiles/2/3/2.png');
  });
});

describe('NativeMapView on iOS', () => {
  it('replaces Apple’s map with tiles from the app bundle', () => {
    renderMap(IosMapView);

    expect(screen.UNSAFE_getByType('UrlTile').props).toMatchObject({
      urlTemplate: 'file:///My%20Apps/Anilla.app/tiles/{z}/{x}/{y}.png',
      shouldReplaceMapContent: true,
    });
  });

  it('converts the camera to a region', () => {
    renderMap(IosMapView);

    expect(screen.root.props.initialRegion).toEqual({
      latitude: 0,
      longitude: 90,
      latitudeDelta: expect.closeTo(133.03),
      longitudeDelta: 90,
    });
  });

  it('converts a changed region to a camera', () => {
    const {onCameraChange} = renderMap(IosMapView);

    fireEvent(screen.root, 'regionChangeComplete', {
      latitude: 0,
      longitude: -90,
      latitudeDelta: 82,
      longitudeDelta: 45,
    });

    expect(onCameraChange).toHaveBeenCalledWith({x: 0.25, y: 0.5, zoom: 3});
  });
});

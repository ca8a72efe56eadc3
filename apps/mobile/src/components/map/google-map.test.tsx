// react-native-maps runs here as it ships; only its native views are replaced.
import { CITIES } from '@crowd/core';
import { act, render, screen } from '@testing-library/react-native';
import { PNG } from 'pngjs';
import { PixelRatio, Platform } from 'react-native';
import MapView from 'react-native-maps';
import { boundsSeen, project, unproject } from '@/lib/map/camera';
import { clustersIn } from '@/lib/map/clusters';
import { pinsFor } from '@/lib/map/pins';
import { counted, listedPlace, NOW } from '@/lib/testing/listed-place';
import { GoogleMap } from './google-map';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('react-native-maps/src/specs/NativeComponentMarker', () => mockNativeView('Marker'));
jest.mock('react-native-maps/src/specs/NativeComponentMapView', () => mockNativeView('Map'));
jest.mock('react-native-maps/src/specs/NativeComponentGoogleMapView', () => mockNativeView('Map'));

jest.mock('react-native/Libraries/ReactNative/UIManager', () => ({
  __esModule: true,
  default: { hasViewManagerConfig: () => true, getViewManagerConfig: () => ({}) },
}));

function mockNativeView(name) {
  return { __esModule: true, default: name, Commands: { animateCamera: jest.fn() } };
}

const camera = { ...project(CITIES.BLR.centre), zoom: 15 };
const frame = { width: 390, height: 844, top: 130, bottom: 380 };
const places = [
  listedPlace('club', 0, 0, { category: 'party', ...counted('packed', 161) }),
  listedPlace('cafe', -400),
  listedPlace('faraway', 9000),
];
const points = places.map(project);
const clusters = clustersIn(points, [0, 1, 2], boundsSeen(camera, frame), camera.zoom);
const pins = pinsFor(clusters, places, camera.zoom, NOW);

function open() {
  const handlers = { onCameraChange: jest.fn(), onSteer: jest.fn(), onPinPress: jest.fn() };
  const props = { city: 'BLR', frame, camera, pins, points, userAt: null, destination: null };
  render(<GoogleMap {...props} {...handlers} />);
  const map = () => screen.UNSAFE_getByType('Map').props;
  const ready = () => act(() => map().onMapReady({ nativeEvent: {} }));
  const update = (more) => screen.rerender(<GoogleMap {...props} {...handlers} {...more} />);
  return { ...handlers, map, ready, update };
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['android', ({ image }) => image.uri],
  ['ios', ({ icon }) => icon],
])('on %s', (os, bitmapOf) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', os));

  test('each pin in view is an untracked bitmap, anchored on its place', () => {
    const { ready, onPinPress } = open();
    ready();
    const markers = screen.getAllByLabelText(/^Place /).map(({ props }) => props);
    expect(markers).toHaveLength(2);
    const club = markers.find(({ accessibilityLabel }) => accessibilityLabel.includes('club'));
    expect(club).toMatchObject({ tracksViewChanges: false });
    expect(club.children).toBeUndefined();
    expect(club.coordinate.latitude).toBeCloseTo(places[0].lat, 7);

    const [, base64] = bitmapOf(club).split('data:image/png;base64,');
    const { width, height, data } = PNG.sync.read(Buffer.from(base64, 'base64'));
    const colourAt = (at) => data.subarray(at * 4, at * 4 + 4).toString('hex');
    const colours = Array.from({ length: width * height }, (_, at) => colourAt(at));
    const head = (4 * PixelRatio.get()) ** 2;
    expect(colours.filter((colour) => colour === 'fde7d0ff')).toHaveLength(33 * head);
    expect(colours[0]).toMatch(/00$/);
    const tip = Math.round(club.anchor.y * height - 1) * width + Math.round(club.anchor.x * width);
    expect(colours[tip]).toBe('fb7185ff');

    club.onPress({});
    expect(onPinPress).toHaveBeenCalledWith(expect.objectContaining({ id: 'club' }));
  });

  test('the map is dark, and is padded above the list once it is ready, for Google’s logo', () => {
    const { map, ready } = open();
    expect(map().customMapStyleString).toContain('#16161B');
    expect(map().mapPadding).toBeUndefined();
    ready();
    expect(map().mapPadding).toEqual({ top: 130, bottom: 380, left: 0, right: 0 });
  });
});

test('a region that the user panned to becomes the camera, at Google’s own zoom', () => {
  const { map, ready, onCameraChange, onSteer } = open();
  ready();
  const { lat, lng } = unproject(camera);
  const longitudeDelta = (360 * frame.width) / (256 * 2 ** 13);
  const region = { latitude: lat, longitude: lng, latitudeDelta: 0.05, longitudeDelta };
  map().onRegionChangeComplete({ nativeEvent: { region, isGesture: true } });
  expect(onSteer).toHaveBeenCalled();
  expect(onCameraChange.mock.lastCall[0].zoom).toBeCloseTo(13);
  expect(onCameraChange.mock.lastCall[0].y).toBeCloseTo(camera.y, 8);
});

test('a destination given early is flown to once the map is ready', () => {
  const fly = jest.spyOn(MapView.prototype, 'animateCamera').mockImplementation();
  const { ready, update } = open();
  update({ destination: { ...camera, zoom: 17 } });
  expect(fly).not.toHaveBeenCalled();
  ready();
  expect(fly.mock.lastCall[0]).toMatchObject({ zoom: 17, heading: 0, pitch: 0 });
});

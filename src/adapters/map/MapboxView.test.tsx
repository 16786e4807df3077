import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { MapViewProps } from '@/services';
import { darkTheme, ThemeContext } from '@/theme/themeContext';

import { createMap } from './createMap';

const mockSetCamera = jest.fn();

// Each component becomes a view with the same props, found by its id or its name.
jest.mock('@rnmapbox/maps', () => {
  const { Component } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const createMock = (name: string) =>
    class MapboxComponent extends Component {
      setCamera = mockSetCamera;
      getClusterExpansionZoom = async () => 11;
      render() {
        return <View {...this.props} testID={this.props.id ?? name} />;
      }
    };
  const names = [
    'Camera',
    'CircleLayer',
    'FillLayer',
    'Images',
    'MapView',
    'ShapeSource',
    'SymbolLayer',
  ];
  return {
    ...Object.fromEntries(names.map((name) => [name, createMock(name)])),
    setAccessToken: jest.fn().mockResolvedValue(null),
    setTelemetryEnabled: jest.fn(),
  };
});

const DOM = {
  id: 'dom',
  label: 'Dom',
  altitudeLabel: '4,545 m',
  altitudeM: 4545,
  difficulty: 'PD',
  lat: 46.09,
  lng: 7.86,
} as const;
const BASE_PROPS: MapViewProps = {
  label: 'Map',
  camera: { lat: 46, lng: 8, zoom: 9 },
  summits: [DOM],
};
const { View: MapView } = createMap('pk.test');

function getProps(testId: string) {
  return screen.getByTestId(testId).props;
}

function emitMapEvent(name: string, payload?: object) {
  fireEvent(screen.getByTestId('MapView'), name, payload);
}

async function pressFeature(sourceId: string, properties: object) {
  const features = [{ properties, geometry: { coordinates: [7.86, 46.09] } }];
  await act(async () => getProps(sourceId).onPress({ features }));
}

test('sets the access token and turns telemetry off', async () => {
  await act(async () => createMap('pk.test'));
  expect(setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test.each([undefined, ''])('never gives Mapbox a blank token for %p', async (accessToken) => {
  await act(async () => createMap(accessToken));
  expect(setAccessToken).toHaveBeenLastCalledWith(expect.stringMatching(/^pk\./));
});

test('uses the outdoor style in light mode', () => {
  render(<MapView {...BASE_PROPS} />);
  expect(getProps('MapView').styleURL).toContain('outdoors');
});

test('uses the dark style in dark mode', () => {
  render(
    <ThemeContext value={darkTheme}>
      <MapView {...BASE_PROPS} />
    </ThemeContext>,
  );
  expect(getProps('MapView').styleURL).toContain('dark');
});

test('keeps the logo and attribution above the covered area', () => {
  render(<MapView {...BASE_PROPS} insets={{ top: 100, bottom: 200 }} />);
  expect(getProps('MapView')).toMatchObject({
    logoPosition: { bottom: 208 },
    attributionPosition: { bottom: 208 },
  });
});

test('draws summits as a clustered source', () => {
  render(<MapView {...BASE_PROPS} />);
  expect(getProps('summits')).toMatchObject({
    cluster: true,
    shape: {
      features: [
        { geometry: { coordinates: [7.86, 46.09] }, properties: { id: 'dom', difficulty: 'PD' } },
      ],
    },
  });
});

test('places the labels of higher summits first', () => {
  render(<MapView {...BASE_PROPS} />);
  expect(getProps('summit-label').style.symbolSortKey).toEqual(['-', 0, ['get', 'altitudeM']]);
});

test.each([
  ['summits', 'onSummitPress'],
  ['guides', 'onGuidePress'],
])('reports a tap on a pin of %s', async (sourceId, handlerName) => {
  const handler = jest.fn();
  render(<MapView {...BASE_PROPS} {...{ [handlerName]: handler }} />);
  await pressFeature(sourceId, { id: 'pin' });
  expect(handler).toHaveBeenCalledWith('pin');
});

test('reports the position of a tap on the map', () => {
  const onPress = jest.fn();
  render(<MapView {...BASE_PROPS} onPress={onPress} />);
  emitMapEvent('press', { geometry: { coordinates: [190, -17] } });
  expect(onPress).toHaveBeenCalledWith({ lat: -17, lng: -170 });
});

test('zooms into a tapped cluster', async () => {
  render(<MapView {...BASE_PROPS} onSummitPress={jest.fn()} />);
  await pressFeature('summits', { cluster: true });
  expect(mockSetCamera).toHaveBeenCalledWith(
    expect.objectContaining({ centerCoordinate: [7.86, 46.09], zoomLevel: 11 }),
  );
});

test('moves only when the camera is replaced', () => {
  render(<MapView {...BASE_PROPS} />);
  screen.rerender(<MapView {...BASE_PROPS} summits={[]} />);
  screen.rerender(<MapView {...BASE_PROPS} camera={{ lat: 45.9, lng: 6.9, zoom: 10 }} />);
  expect(mockSetCamera.mock.calls).toMatchObject([
    [{ centerCoordinate: [6.9, 45.9], zoomLevel: 10 }],
  ]);
});

test('wraps the bounds that it reports across the antimeridian', () => {
  const onBoundsChange = jest.fn();
  render(<MapView {...BASE_PROPS} onBoundsChange={onBoundsChange} />);
  emitMapEvent('mapIdle', {
    properties: { bounds: { sw: [170, -20], ne: [190, -10] } },
    gestures: { isGestureActive: false },
  });
  expect(onBoundsChange).toHaveBeenCalledWith({ west: 170, south: -20, east: -170, north: -10 });
});

test('reports the bounds of an idle event that is still marked as a gesture', () => {
  const onBoundsChange = jest.fn();
  render(<MapView {...BASE_PROPS} onBoundsChange={onBoundsChange} />);
  emitMapEvent('mapIdle', {
    properties: { bounds: { sw: [7, 45], ne: [8, 46] } },
    gestures: { isGestureActive: true },
  });
  expect(onBoundsChange).toHaveBeenCalledWith({ west: 7, south: 45, east: 8, north: 46 });
});

test('draws pins that need no glyphs over a blank style when there is no token', () => {
  const { View } = createMap(undefined);
  const onBasemapChange = jest.fn();
  render(<View {...BASE_PROPS} onBasemapChange={onBasemapChange} />);
  expect(JSON.parse(getProps('MapView').styleJSON).sources).toEqual({});
  expect(screen.getByTestId('summit-dot')).toBeTruthy();
  expect(screen.queryByTestId('summit-label')).toBeNull();
  expect(onBasemapChange).toHaveBeenLastCalledWith(false);
});

test('keeps the number on a guide pin when there is no token', () => {
  const { View } = createMap(undefined);
  render(<View {...BASE_PROPS} />);
  expect(getProps('guide-count').style).toHaveProperty('iconImage');
});

test('replaces a style that fails to load with the blank one', () => {
  render(<MapView {...BASE_PROPS} />);
  emitMapEvent('mapLoadingError');
  expect(getProps('MapView').styleURL).toBeUndefined();
  expect(getProps('summits').shape.features).toHaveLength(1);
});

test('keeps a loaded style whose tiles fail, and reports the failure', () => {
  const onBasemapChange = jest.fn();
  render(<MapView {...BASE_PROPS} onBasemapChange={onBasemapChange} />);
  emitMapEvent('didFinishLoadingStyle');
  emitMapEvent('mapLoadingError');
  expect(getProps('MapView').styleURL).toContain('outdoors');
  expect(onBasemapChange).toHaveBeenLastCalledWith(false);
});

test('retries the style on reconnect', () => {
  onlineManager.setOnline(false);
  render(<MapView {...BASE_PROPS} />);
  emitMapEvent('mapLoadingError');
  act(() => {
    onlineManager.setOnline(true);
  });
  expect(getProps('MapView').styleURL).toContain('outdoors');
});

describe('on Android, which reports no loading errors', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
    act(() => onlineManager.setOnline(true));
  });

  test('replaces a style that times out with the blank one', () => {
    render(<MapView {...BASE_PROPS} />);
    act(() => jest.advanceTimersByTime(10_000));
    expect(getProps('MapView').styleURL).toBeUndefined();
  });

  test('keeps a style that loads before the timeout', () => {
    render(<MapView {...BASE_PROPS} />);
    emitMapEvent('didFinishLoadingStyle');
    act(() => jest.advanceTimersByTime(10_000));
    expect(getProps('MapView').styleURL).toContain('outdoors');
  });

  test('draws pins that need no glyphs while offline', () => {
    onlineManager.setOnline(false);
    render(<MapView {...BASE_PROPS} />);
    expect(screen.queryByTestId('summit-label')).toBeNull();
  });
});

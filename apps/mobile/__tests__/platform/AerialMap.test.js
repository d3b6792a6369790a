import { fireEvent, render, screen } from '@testing-library/react-native';
import { AerialMap } from '../../src/platform/AerialMap.js';
import { appConfig } from '../../src/platform/appConfig.js';

const mockSetCamera = jest.fn();

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');

  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
    return createElement('MapView', props);
  }

  return { __esModule: true, default: MapView, PROVIDER_GOOGLE: 'google' };
});

const CAMERA = { center: { lat: 60, lng: -1 }, headingDeg: 40, metersPerPoint: 0.597 };

async function renderMap({ hasMapsKey = true, onLoaded = jest.fn() } = {}) {
  appConfig.hasMapsKey = hasMapsKey;
  await render(<AerialMap camera={CAMERA} onLoaded={onLoaded} />);
}

test("shows Google's satellite image and takes no gestures", async () => {
  await renderMap();

  expect(screen.root.props).toMatchObject({
    provider: 'google',
    mapType: 'satellite',
    pitchEnabled: false,
    rotateEnabled: false,
    scrollEnabled: false,
    zoomEnabled: false,
  });
});

test('converts meters per point at the latitude to a zoom level', async () => {
  await renderMap();

  expect(screen.root.props.camera).toEqual({
    center: { latitude: 60, longitude: -1 },
    heading: 40,
    pitch: 0,
    zoom: expect.closeTo(17, 2),
  });
});

test('sends a changed camera as a command', async () => {
  await renderMap();

  await screen.rerender(<AerialMap camera={{ ...CAMERA, headingDeg: 75 }} onLoaded={jest.fn()} />);

  expect(mockSetCamera).toHaveBeenLastCalledWith(expect.objectContaining({ heading: 75 }));
});

test('reports that the image has loaded', async () => {
  const onLoaded = jest.fn();
  await renderMap({ onLoaded });

  await fireEvent(screen.root, 'mapLoaded');

  expect(onLoaded).toHaveBeenCalledTimes(1);
});

test('mounts no map in a build without a Maps key', async () => {
  await renderMap({ hasMapsKey: false });

  expect(screen.container).toBeEmptyElement();
});

import { away, SCENE } from '@cpr-alert/testing';
import { MapView, ShapeSource } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { G } from 'react-native-svg';

import { MapCanvas } from '../map-canvas';
import { MapboxCanvas } from '../mapbox-canvas';

const aeds = [
  { id: 'lone', ...away(2000, 180) },
  { id: 'near', ...away(2000) },
  { id: 'next-door', ...away(2060) },
];
const content = { frame: [SCENE, ...aeds], aeds, pins: [], route: [] };

it('draws the points itself without a token, and opens a cluster up to its AEDs', () => {
  const onPressAed = jest.fn();
  render(<MapCanvas content={content} onPressAed={onPressAed} />);
  fireEvent(screen.getByTestId('map-sketch'), 'layout', { nativeEvent: { layout: { width: 360, height: 300 } } });
  const markers = () => screen.UNSAFE_getAllByType(G).filter(({ props }) => props.onPress);
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  expect(markers()).toHaveLength(2);

  fireEvent.press(markers()[1]!);
  expect(onPressAed).not.toHaveBeenCalled();
  fireEvent.press(markers()[2]!);
  expect(onPressAed).toHaveBeenCalledWith('next-door');
});

it('creates no Mapbox view before the token is set, and then turns telemetry off', async () => {
  const { setAccessToken, setTelemetryEnabled } = NativeModules.RNMBXModule;
  let confirmToken = () => {};
  setAccessToken.mockReturnValue(new Promise<void>((resolve) => (confirmToken = resolve)));
  const onPressAed = jest.fn();
  render(<MapboxCanvas token="pk.test" content={content} onPressAed={onPressAed} />);
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  expect(setTelemetryEnabled).not.toHaveBeenCalled();

  await act(async () => confirmToken());
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 360, height: 300 } } });
  const source = screen.UNSAFE_getAllByType(ShapeSource).find(({ props }) => props.cluster)!;
  source.props.onPress({ features: source.props.shape.features });
  expect(onPressAed).toHaveBeenCalledWith('lone');
});

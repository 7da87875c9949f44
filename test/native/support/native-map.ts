import { fireEvent, screen } from '@testing-library/react-native/pure';
import { Dimensions, Platform } from 'react-native';
import type { Camera, LatLng } from '@/geography/types';
import { phone } from './phone';

/** How long Apple's map waits for a second tap. */
const DOUBLE_TAP_MS = 350;

export const onMap = (testID: string) => screen.container.queryAll(({ props }) => props.testID === testID);

/** Plays the native map: it holds a region, and sends the events that react-native-maps' own code does. */
export function nativeMap() {
  let region;
  let timeStamp = 0;
  const send = (name: string, nativeEvent = {}) =>
    fireEvent(onMap('map')[0], name, { nativeEvent, timeStamp });
  const degreesAcross = (zoom: number) => (360 * Dimensions.get('window').width) / 256 / 2 ** zoom;

  phone.events.on('command', (name, [json]) => {
    if (name !== 'animateToRegion') return;
    region = JSON.parse(json);
    const [map] = onMap('map');
    setImmediate(() => map.props.onRegionChangeComplete({ nativeEvent: { region, isGesture: false } }));
  });

  return {
    async becomeReady() {
      // Google's map opens at this zoom if it is ready before it has been laid out.
      region = { ...onMap('map')[0].props.initialRegion, longitudeDelta: degreesAcross(10) };
      await send('regionChangeComplete', { region, isGesture: false });
      await send('mapReady');
    },
    camera: (): Camera => ({
      lat: region.latitude,
      lng: region.longitude,
      zoom: Math.log2(degreesAcross(0) / region.longitudeDelta),
    }),
    async dragTo({ lat, lng, zoom }: Camera) {
      const longitudeDelta = degreesAcross(zoom);
      region = { latitude: lat, longitude: lng, longitudeDelta, latitudeDelta: longitudeDelta * 1.6 };
      await send('touchStart');
      await send('regionChangeComplete', { region, isGesture: Platform.OS === 'android' });
    },
    async pressGround({ lat, lng }: LatLng) {
      timeStamp += 2000;
      await send('press', { action: 'press', coordinate: { latitude: lat, longitude: lng } });
    },
    async pressMarker(marker) {
      timeStamp += 2000;
      const { coordinate, identifier: id } = marker.props;
      const nativeEvent = { action: 'marker-press', id, coordinate };
      const stopPropagation = jest.fn();
      await fireEvent(marker, 'press', { nativeEvent, stopPropagation });
      if (stopPropagation.mock.calls.length === 0) await send('press', nativeEvent);
      await send('markerPress', nativeEvent);
      timeStamp += DOUBLE_TAP_MS;
      if (Platform.OS === 'ios') await send('press', { action: 'press', coordinate });
    },
  };
}

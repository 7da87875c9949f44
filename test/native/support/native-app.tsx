import assert from 'node:assert/strict';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure';
import type { TestInstance, TestNode } from 'test-renderer';
import { AppRoot } from '@/app-root';
import { inputsFromProxy } from '@/start-app';
import type { Device } from '../../../e2e/acceptance/device';
import { createDriver } from '../../../e2e/acceptance/driver';
import { nativeMap, onMap } from './native-map';
import { phone } from './phone';
import { appRoutes } from './routes';

export const screens = () => screen.container.queryAll(({ type }) => /^RNS(Modal)?Screen$/.test(type));

/** Elements of the screen in front. */
export const findAll = (matches: (element: TestInstance) => boolean) =>
  screens().at(-1)?.queryAll(matches) ?? [];

export const textIn = (node: TestNode): string =>
  typeof node === 'string'
    ? node
    : node.children
        .map(textIn)
        .filter(Boolean)
        .join(node.type === 'Text' ? '' : '\n');

export const labelOf = (element: TestInstance): string =>
  element.props.accessibilityLabel ?? element.props['aria-label'] ?? textIn(element);

const withScreen = ({ message }: Error) =>
  new Error(`${message}\nOn screen: ${screens().slice(-1).map(textIn).join().replaceAll('\n', ' | ')}`);
const eventually = <T,>(check: () => T | Promise<T>) =>
  waitFor(async () => check(), { timeout: 30_000, interval: 25, onTimeout: withScreen });

const find = (name: string, matches: (element: TestInstance) => boolean) =>
  eventually(() => findAll(matches)[0] ?? assert.fail(`${name} is not shown`));
const byId = (testID: string) => find(testID, ({ props }) => props.testID === testID);
const byLabel = (label: string) =>
  find(label, (element) => !!element.props.onClick && labelOf(element) === label);

/** The whole app on a phone's component tree, as the acceptance checks drive it and a little further. */
export function nativeApp(extraRoutes?: Record<string, object>) {
  const map = nativeMap();

  const device: Device = {
    async launch({ location } = {}) {
      if (location) Object.assign(phone, { allowsLocation: true, findFix: async () => location });
      await render(
        <AppRoot inputs={inputsFromProxy(process.env.TEST_PROXY_URL!)} routes={appRoutes(extraRoutes)} />,
      );
      await eventually(() => assert.equal(onMap('map').length, 1));
      await map.becomeReady();
    },
    goOffline: async () => void (phone.isOnline = false),
    requestCount: async () => phone.requests.filter((url) => url.includes('/api/transactions/')).length,

    showArea: map.dragTo,
    camera: async () => map.camera(),
    shadingColours: async () =>
      [...new Set(onMap('district').map(({ props }) => props.fillColor))].filter(
        (fill) => fill !== 'transparent',
      ),
    pinLabels: async () => onMap('pin').map(labelOf),
    pressPin: (label) => map.pressMarker(onMap('pin').find((pin) => labelOf(pin) === label)!.parent),

    press: async (testID) => fireEvent.press(await byId(testID)),
    choose: async (label) => fireEvent.press(await byLabel(label)),
    isChosen: async (label) => (await byLabel(label)).props.accessibilityState.checked,
    isEnabled: async (testID) => !(await byId(testID)).props.accessibilityState.disabled,
    type: async (testID, text) => fireEvent.changeText(await byId(testID), text),
    typedText: async (testID) => (await byId(testID)).props.value,
    texts: async (testID) => findAll(({ props }) => props.testID === testID).map(textIn),
    shows: async (text) =>
      findAll((element) => element.type === 'Text' && textIn(element) === text).length > 0,
    eventually,
  };

  return {
    ...createDriver(device),
    pressGround: map.pressGround,
    async restart() {
      await screen.unmount();
      await device.launch();
    },
    openLink: (url: string) => act(async () => void phone.events.emit('url', { url })),
    comeToFront: () => act(async () => void phone.events.emit('change', 'active')),
    seeToast: (text: string) =>
      eventually(() =>
        expect(screen.container.queryAll(({ props }) => props.role === 'alert').map(textIn)).toContain(text),
      ),
  };
}

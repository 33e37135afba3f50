// Renders every screen's native variant on the real server's answers.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import {
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import App from '../../App';
import { queryClient } from '../services/queryCache';
import { useLastRegion } from '../stores/lastRegion';
import { answerCalls, refusal } from '../testing/answerCalls';
import { renderScreen } from '../testing/renderScreen';
import { linking } from './linking';
import { PUSHED_SCREENS, TABS } from './routes';

// With a token, a phone draws the map.
const STATUS = { today: '2026-08-21', mapboxToken: 'pk.test', data: {} };

jest.setTimeout(120_000);
configure({ asyncUtilTimeout: 20_000 });

let server;
let tour;

beforeAll(async () => {
  server = fork(join(__dirname, '../../e2e/support/tourServer.js'));
  [tour] = await once(server, 'message');
  useLastRegion.setState(tour.lastRegion);
});
afterAll(() => server.disconnect());

const askServer =
  token =>
  async ({ route, params = {}, body }) => {
    const [method, path] = route.split(' ');
    const query = new URLSearchParams(
      Object.entries(params).filter(([, value]) => (value ?? null) !== null),
    );
    const response = await fetch(`${tour.origin}${path}?${query}`, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(body),
    });
    const answer = JSON.parse(await response.text());
    return response.ok ? answer : refusal(response.status, answer);
  };

const routeOf = ({ path }) =>
  findFocusedRoute(getStateFromPath(`app/${path}`, linking.config));

// Maps and charts draw only once they know their size.
const layOut = () =>
  screen.root
    .findAll(({ type, props }) => type === 'View' && props.onLayout)
    .forEach(view =>
      fireEvent(view, 'layout', {
        persist: () => {},
        nativeEvent: { layout: { x: 0, y: 0, ...Dimensions.get('window') } },
      }),
    );

const loaded = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));

test.each([...TABS, ...PUSHED_SCREENS])(
  '$name is on the tour, and renders on a phone',
  async ({ name, component }) => {
    const stops = tour.stops.filter(stop => routeOf(stop).name === name);
    expect(stops).not.toEqual([]);

    for (const stop of stops) {
      const ask = askServer(stop.user.token);
      await renderScreen(component, {
        params: routeOf(stop).params,
        user: await ask({ route: 'GET /account' }),
        routes: { '*': ask, 'GET /status': STATUS },
      });
      await loaded();
      layOut();
      await loaded();
      await screen.findAllByText(stop.shows ?? /./, { exact: false });
      expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
      screen.unmount();
    }
  },
);

test('the app opens on the map, and its tabs lead on', async () => {
  answerCalls({ '*': askServer(tour.stops[0].user.token) });
  render(<App />);
  expect(await screen.findByRole('button', { name: 'Map' })).toBeSelected();
  fireEvent.press(screen.getByRole('button', { name: 'Check' }));
  expect(screen.getByRole('button', { name: 'Check the risk' })).toBeEnabled();
  await loaded();
  screen.unmount();
});

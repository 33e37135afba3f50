import Geolocation from '@react-native-community/geolocation';
import { Camera, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  Dimensions,
  Linking,
  PermissionsAndroid,
  Platform,
} from 'react-native';
import ListingRow from '../../components/ListingRow';
import { pinPriceText } from '../../components/map/pinPriceText';
import { renderScreen } from '../../testing/renderScreen';
import { askForLocation } from './locationAccess';
import MapScreen from './MapScreen';
import { pinsWithRoom } from './pinsWithRoom';

const spot = {
  id: 7,
  complexId: 3,
  complexName: '한빛마을',
  lat: 37.5665,
  lng: 126.978,
};
const listing = {
  ...spot,
  type: 'apartment',
  regionName: '서울특별시 종로구 청운동',
  areaM2: 84,
  floor: 10,
  dealType: 'sale',
  status: 'active',
  priceKrw: 450_000_000,
  averageKrw: 500_000_000,
  discountPct: 10,
  bargain: true,
};

const openMap = async mapboxToken => {
  const rendered = await renderScreen(MapScreen, {
    routes: {
      'GET /status': { mapboxToken, data: {} },
      'GET /map/listings': { items: [listing], next: null },
      'GET /map/pins': {
        items: [{ ...spot, pct: 10, priceKrw: listing.priceKrw, count: 1 }],
        total: 1,
      },
    },
  });
  await act(async () =>
    fireEvent(screen.getByTestId('map'), 'layout', {
      nativeEvent: { layout: Dimensions.get('window') },
    }),
  );
  const listShows = ({ lat, lng }) => {
    const { params } = rendered.calls.findLast(
      call => call.route === 'GET /map/listings',
    );
    const [west, south, east, north] = params.bbox.split(',').map(Number);
    return lng > west && lng < east && lat > south && lat < north;
  };
  return { ...rendered, listShows };
};

test('without a token the list works alone, in central Seoul', async () => {
  const { navigations, listShows } = await openMap(null);
  expect(screen.getByText('The map cannot be shown here.')).toBeTruthy();
  expect(screen.UNSAFE_queryByType('MapView')).toBeNull();
  expect(listShows(spot)).toBe(true);
  fireEvent.press(await screen.findByText('한빛마을'));
  expect(navigations).toEqual([
    { name: 'ListingDetail', params: { listingId: 7 } },
  ]);
});

test('with a token Mapbox shows the pins, and the list follows its camera', async () => {
  const { listShows } = await openMap('pk.test');
  expect(setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  await screen.findByLabelText('Best discount 10%, 1 bargain, 한빛마을');
  fireEvent(screen.UNSAFE_getByType('MapView'), 'cameraChanged', {
    properties: { center: [129, 35], zoom: 12 },
  });
  await waitFor(() => expect(listShows({ lat: 35, lng: 129 })).toBe(true));
});

test('a style that fails to load is told, and a missing tile is not', async () => {
  await openMap('pk.test');
  const tell = event => fireEvent(screen.UNSAFE_getByType('MapView'), event);
  tell('mapLoadingError');
  await screen.findByText('한빛마을');
  fireEvent.press(screen.getByText('Reload the map'));
  tell('didFinishLoadingStyle');
  tell('mapLoadingError');
  expect(screen.queryByText('Reload the map')).toBeNull();
});

test('Android does not ask again after an approximate grant', async () => {
  const system = jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async name => name.includes('COARSE'));
  const ask = jest.spyOn(PermissionsAndroid, 'requestMultiple');
  expect(await askForLocation()).toBe(true);
  system.restore();
  expect(ask).not.toHaveBeenCalled();
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: true }),
  );
});

test.each([
  [1_356_000_000, '13.6억', '₩1.36B'],
  [415_000_000, '4.15억', '₩415M'],
  [85_000_000, '8,500만', '₩85M'],
])('a pin writes %d as %s and %s', (krw, ...texts) => {
  expect(['ko', 'en'].map(language => pinPriceText(krw, language))).toEqual(
    texts,
  );
});

test('of two close pins the better is named first, then both', () => {
  const pins = [spot, { ...spot, id: 8, lng: spot.lng + 0.0043 }];
  const namedAt = zoom => [...pinsWithRoom(pins, zoom)].map(pin => pin.id);
  expect([13.6, 14, 15].map(namedAt)).toEqual([[], [7], [7, 8]]);
});

test('the locate button moves the camera, or says why it cannot', async () => {
  await openMap('pk.test');
  const setCamera = jest.spyOn(Camera.prototype, 'setCamera');
  const locate = () =>
    act(async () => {
      fireEvent.press(screen.getByLabelText('Go to my location'));
    });
  await locate();
  await act(async () => fireEvent.press(screen.getByText('Open Settings')));
  expect(Linking.openSettings).toHaveBeenCalled();

  Geolocation.getCurrentPosition.mockImplementationOnce((found, failed) =>
    failed({ code: 2 }),
  );
  await locate();
  expect(screen.getByText(/^Your location was not found/)).toBeTruthy();

  Geolocation.getCurrentPosition.mockImplementationOnce(found =>
    found({ coords: { latitude: 35, longitude: 129 } }),
  );
  await locate();
  expect(setCamera.mock.lastCall[0].centerCoordinate).toEqual([
    129,
    expect.closeTo(35, 1),
  ]);
});

test.each([
  [{ discountPct: 4.96, bargain: false }, '4.9%'],
  [{ discountPct: -12, bargain: false }, 'over avg.'],
  [{ discountPct: null, dealType: 'jeonse' }, 'Jeonse'],
  [
    { discountPct: null, dealType: 'monthly', priceKrw: 1e6, depositKrw: 5e7 },
    '₩50M + ₩1M a month',
  ],
  [{ checkPrice: true }, 'Check this price'],
  [{ status: 'reserved' }, 'Reserved'],
])('a row with %j shows "%s"', async (fields, words) => {
  await renderScreen(() => <ListingRow listing={{ ...listing, ...fields }} />);
  expect(screen.getByText(words)).toBeTruthy();
});

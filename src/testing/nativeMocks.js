/* eslint-env jest */
import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn((found, failed) => failed({ code: 1 })),
}));

jest.mock('@rnmapbox/maps', () => {
  const { Component } = require('react');
  class Camera extends Component {
    setCamera() {}
    render() {
      return null;
    }
  }
  return {
    Camera,
    MapView: 'MapView',
    MarkerView: 'MarkerView',
    setAccessToken: jest.fn(async token => token),
    setTelemetryEnabled: jest.fn(),
  };
});

import Geolocation from '@react-native-community/geolocation';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { askToConfirm } from '../../stores/overlays';

// False where the user refuses. iOS asks by itself, with the first position. On
// Android the library would ask again each time after an approximate grant.
export const askForLocation = async () => {
  if (Platform.OS !== 'android') {
    return true;
  }
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'android',
  });
  const { ACCESS_COARSE_LOCATION: coarse, ACCESS_FINE_LOCATION: fine } =
    PermissionsAndroid.PERMISSIONS;
  return (
    (await PermissionsAndroid.check(coarse)) ||
    (await PermissionsAndroid.requestMultiple([coarse, fine]))[coarse] ===
      PermissionsAndroid.RESULTS.GRANTED
  );
};

// A phone stops asking once refused, so only its settings can change the answer.
export const explainRefusal = async t => {
  const agreed = await askToConfirm({
    title: t('map.location.refused'),
    message: t('map.location.settingsAdvice'),
    confirmLabel: t('map.location.openSettings'),
  });
  if (agreed) {
    await Linking.openSettings();
  }
};

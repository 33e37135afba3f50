import settings from '../../app.json';

export const { apiUrl, mapboxToken } = settings;

// Passwords and tokens travel to this address.
if (!__DEV__ && !apiUrl.startsWith('https://')) {
  throw new Error('A release build needs an https:// apiUrl in app.json');
}

import { notifyFailure } from '../../stores/overlays';

// A browser asks by itself, with the first position.
export const askForLocation = async () => true;

export const explainRefusal = t =>
  notifyFailure(t('map.location.browserAdvice'));

import { useTranslation } from 'react-i18next';
import { pinPriceText } from '../../components/map/pinPriceText';
import { pinsWithRoom } from './pinsWithRoom';

const MAX_BADGE = 999;

// Turns an answer of `usePins` into what PinMap draws.
export const useBargainPins = ({ items = [], zoom } = {}, picked) => {
  const { t, i18n } = useTranslation();
  const named = pinsWithRoom(items, zoom);

  const pins = items.map(pin => {
    const { pct, count, more, complexName } = pin;
    const cluster = Boolean(pin.bbox);
    const number = `${Math.min(count, MAX_BADGE)}${more || count > MAX_BADGE ? '+' : ''}`;
    const caption = named.has(pin) && complexName;
    const detail = caption && pinPriceText(pin.priceKrw, i18n.language);
    return {
      ...pin,
      label: `${pct}%`,
      detail,
      caption,
      badge: (count > 1 || more) && number,
      cluster,
      quiet: !pin.backed,
      selected: pin.lat === picked?.lat && pin.lng === picked?.lng,
      // In the order that they are drawn, so that voice control can name the pin.
      accessibilityLabel: [
        t('map.pin.best', { pct }),
        detail,
        caption,
        t('map.pin.count', { count, number }),
        cluster ? t('map.pin.zoom') : !caption && complexName,
      ]
        .filter(Boolean)
        .join(', '),
    };
  });
  // A complex found by search is marked even where it has no bargain.
  return picked && !pins.some(pin => pin.selected)
    ? [
        {
          ...picked,
          id: 'picked',
          caption: picked.complexName,
          selected: true,
        },
        ...pins,
      ]
    : pins;
};

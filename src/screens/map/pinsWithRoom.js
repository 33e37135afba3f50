import { pointsFrom } from '../../components/map/camera';
import { NEAR_PIN, NEAR_ZOOM } from '../../services/map';

const NAMED_PIN = { pinWidth: 112, pinHeight: 60 };

// The pins that can show a price and a name without covering another. The
// better ones, which come first, get the room.
export const pinsWithRoom = (pins, zoom) => {
  const named = new Set();
  const wouldCover = (pin, other) => {
    const { pinWidth, pinHeight } = named.has(other) ? NAMED_PIN : NEAR_PIN;
    const { right, up } = pointsFrom(pin, other, zoom);
    return (
      other !== pin &&
      Math.abs(right) < (NAMED_PIN.pinWidth + pinWidth) / 2 &&
      up < NAMED_PIN.pinHeight &&
      up > -pinHeight
    );
  };
  for (const pin of zoom >= NEAR_ZOOM ? pins : []) {
    if (!pin.bbox && !pins.some(other => wouldCover(pin, other))) {
      named.add(pin);
    }
  }
  return named;
};

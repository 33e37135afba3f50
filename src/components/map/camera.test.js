import fc from 'fast-check';
import { boxAround, canvasCamera, isInBox, viewOf } from './camera';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const place = fc.record({ lat: between(36, 38), lng: between(126, 129) });
const frame = fc.record({
  width: between(320, 800),
  height: between(680, 1000),
  top: between(0, 180),
  bottom: between(0, 280),
});

const forEvery = (...parts) => fc.assert(fc.property(...parts), { seed: 1 });

test('a camera lands in the middle of what is not covered', () => {
  forEvery(place, between(5, 19), frame, ({ lat, lng }, zoom, given) => {
    const view = viewOf(canvasCamera({ lat, lng, zoom }, given), given);
    expect(view.lat).toBeCloseTo(lat, 4);
    expect(isInBox({ lat, lng }, view.bbox)).toBe(true);
  });
});

test('a box is shown whole, clear of what covers the map', () => {
  forEvery(fc.array(place, { minLength: 1 }), frame, (places, given) => {
    const view = viewOf(
      canvasCamera({ bbox: boxAround(places) }, given),
      given,
    );
    expect(places.filter(spot => !isInBox(spot, view.bbox))).toEqual([]);
  });
});

const PIN_WIDTH = 108;
// In points of longitude: in Korea a degree north is a quarter longer on screen.
const PIN_HEIGHT = 42;

// Leaves out each place whose pin would lie under that of an earlier one.
export const spacedOut = (places, { bbox: [west, , east], width }) => {
  const degreesPerPoint = (east - west) / width;
  const kept = [];
  for (const place of places) {
    const covers = other =>
      Math.abs(other.lng - place.lng) < PIN_WIDTH * degreesPerPoint &&
      Math.abs(other.lat - place.lat) < PIN_HEIGHT * degreesPerPoint;
    if (!kept.some(covers)) {
      kept.push(place);
    }
  }
  return kept;
};

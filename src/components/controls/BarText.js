import { createContext, useContext } from 'react';

const MAX_FONT_SIZE = 32;
const BAR_SCALE = 1.3;
const MostScale = createContext(2);

// How far the device's setting may enlarge text of this size, where the caller is.
export const useMostScale = fontSize =>
  Math.min(useContext(MostScale), MAX_FONT_SIZE / fontSize);

// Text inside grows less, as in the systems' own bars, and leaves room for the content.
const BarText = ({ children }) => (
  <MostScale.Provider value={BAR_SCALE}>{children}</MostScale.Provider>
);

export default BarText;

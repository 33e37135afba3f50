import { createContext, useCallback, useContext, useRef } from 'react';
import { space } from '../../constants/theme';

export const RevealContext = createContext(() => {});

// Gives `reveal(view)`, which scrolls the surrounding Body to that view.
export const useReveal = () => useContext(RevealContext);

// Of several views that ask within a frame, the topmost is shown.
export const useRevealer = scroller => {
  const tops = useRef([]);
  return useCallback(
    view =>
      view?.measureLayout(scroller.current.getInnerViewRef(), (left, top) => {
        if (tops.current.push(top) === 1) {
          requestAnimationFrame(() => {
            const y = Math.min(...tops.current.splice(0)) - space.lg;
            scroller.current?.scrollTo({ y: Math.max(y, 0) });
          });
        }
      }),
    [scroller],
  );
};

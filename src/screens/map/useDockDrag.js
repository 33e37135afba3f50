import { useEffect, useRef, useState } from 'react';
import { Animated, PanResponder } from 'react-native';

const DRAG_STARTS_POINTS = 8;
const SWIPE_POINTS = 24;
const SLIDE_MS = 180;

const slide = (height, toValue) =>
  Animated.timing(height, {
    toValue,
    duration: SLIDE_MS,
    useNativeDriver: false,
  }).start();

// A height that follows a finger, down to `least`, and otherwise slides to
// `resting`. `onSwipe` gets how far up the finger went.
export const useDockDrag = options => {
  const latest = useRef(options);
  latest.current = options;
  const [height] = useState(() => new Animated.Value(options.resting));

  const [{ panHandlers }] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (event, { dy }) =>
        Math.abs(dy) > DRAG_STARTS_POINTS,
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (event, { dy }) => {
        const { least, resting } = latest.current;
        height.setValue(Math.max(least, resting - dy));
      },
      onPanResponderEnd: (event, { dy }) => {
        const { resting, onSwipe } = latest.current;
        slide(height, resting);
        if (Math.abs(dy) > SWIPE_POINTS) {
          onSwipe(-dy);
        }
      },
    }),
  );

  const { resting } = options;
  const rested = useRef(resting);
  useEffect(() => {
    if (rested.current !== resting) {
      rested.current = resting;
      slide(height, resting);
    }
  }, [height, resting]);

  return { height, panHandlers };
};

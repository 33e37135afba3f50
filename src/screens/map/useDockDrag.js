import { useEffect } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DRAG_STARTS_POINTS = 8;
const SWIPE_POINTS = 24;
const SLIDE = { duration: 180 };

// A height that follows a finger, down to `least`, and otherwise slides to
// `resting`. `onSwipe` gets how far up the finger went. On a phone it runs on the
// UI thread, so a list that is rendering cannot make it stutter.
export const useDockDrag = ({ least, resting, onSwipe }) => {
  const height = useSharedValue(resting);
  useEffect(() => {
    height.set(withTiming(resting, SLIDE));
  }, [height, resting]);

  const gesture = usePanGesture({
    activeOffsetY: [-DRAG_STARTS_POINTS, DRAG_STARTS_POINTS],
    onUpdate: ({ translationY }) => {
      'worklet';
      height.set(Math.max(least, resting - translationY));
    },
    onDeactivate: ({ translationY, canceled }) => {
      'worklet';
      height.set(withTiming(resting, SLIDE));
      if (!canceled && Math.abs(translationY) > SWIPE_POINTS) {
        scheduleOnRN(onSwipe, -translationY);
      }
    },
  });

  // The web build has no Babel plugin to find what the style depends on.
  const style = useAnimatedStyle(() => ({ height: height.get() }), [height]);
  return { style, gesture };
};

import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android tells of the keyboard only after it has moved.
const MOMENT = Platform.OS === 'ios' ? 'Will' : 'Did';

export const useKeyboardShown = () => {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`keyboard${MOMENT}Show`, () => setShown(true)),
      Keyboard.addListener(`keyboard${MOMENT}Hide`, () => setShown(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return shown;
};

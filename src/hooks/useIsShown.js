import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext } from 'react';

export const PaneShownContext = createContext(true);

// False while another screen, tab or pane covers the caller.
export const useIsShown = () => {
  const paneShown = useContext(PaneShownContext);
  return useIsFocused() && paneShown;
};

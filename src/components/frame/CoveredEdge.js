import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

// Tells its children that a bar already keeps them clear of the screen's `edge`.
const CoveredEdge = ({ edge, children }) => {
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext.Provider
      value={edge ? { ...insets, [edge]: 0 } : insets}
    >
      {children}
    </SafeAreaInsetsContext.Provider>
  );
};

export default CoveredEdge;

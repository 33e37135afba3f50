import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../../constants/theme';
import BarText from '../controls/BarText';
import { RevealContext, useRevealer } from './reveal';

// A scrolling page within the gutters. `footer` stays in view under it.
const Body = ({ ref, footer, contentStyle, children, ...props }) => {
  const styles = useStyles();
  const ownRef = useRef(null);
  const scroller = ref ?? ownRef;
  const clearOfHomeBar = {
    paddingBottom: useSafeAreaInsets().bottom + space.gutter,
  };
  return (
    <RevealContext.Provider value={useRevealer(scroller)}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          !footer && clearOfHomeBar,
          contentStyle,
        ]}
        {...props}
      >
        {children}
      </ScrollView>
      {footer && (
        <View style={[styles.footer, clearOfHomeBar]}>
          <BarText>{footer}</BarText>
        </View>
      )}
    </RevealContext.Provider>
  );
};

const useStyles = themedStyles(colors => ({
  content: { flexGrow: 1, gap: space.lg, padding: space.gutter },
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
}));

export default Body;

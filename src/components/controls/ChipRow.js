import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';

// Chips wrap, or with `scroll` stay on one line that slides.
const ChipRow = ({ scroll, style, ...props }) =>
  scroll ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.slider}
    >
      <View style={[styles.row, style]} {...props} />
    </ScrollView>
  ) : (
    <View style={[styles.row, styles.wrapping, style]} {...props} />
  );

const styles = StyleSheet.create({
  slider: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  wrapping: { flexWrap: 'wrap' },
});

export default ChipRow;

import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';

// Children side by side. `gap` names a spacing step.
const Row = ({ gap = 'sm', wrap, spread, style, ...props }) => (
  <View
    style={[
      styles.row,
      { gap: space[gap] },
      wrap && styles.wrap,
      spread && styles.spread,
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

export default Row;

import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import AppText from '../controls/AppText';

// A label with its value at the right. `total` makes it the sum of the rows above.
const ValueRow = ({
  label,
  value,
  caption,
  total,
  color = total ? 'link' : 'text',
}) => (
  <View accessible>
    <View style={styles.row}>
      <AppText
        variant={total ? 'cardTitle' : 'body'}
        color={total ? 'text' : 'soft'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText
        variant={total ? 'price' : 'amount'}
        color={color}
        align="right"
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
    {Boolean(caption) && (
      <AppText variant="small" color="muted">
        {caption}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});

export default ValueRow;

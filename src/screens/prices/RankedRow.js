import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../components';

// A place in a ranking, with the figure that earned it.
const RankedRow = ({ place, title, figure, details }) => (
  <Row gap="md">
    <AppText
      variant="price"
      color={place === 1 ? 'link' : 'muted'}
      align="center"
      style={styles.place}
    >
      {place}
    </AppText>
    <View style={styles.words}>
      <Row spread wrap style={styles.heading}>
        <AppText variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="cardTitle" color="link">
          {figure}
        </AppText>
      </Row>
      {details.filter(Boolean).map(detail => (
        <AppText key={detail} variant="small" color="muted">
          {detail}
        </AppText>
      ))}
    </View>
  </Row>
);

const styles = StyleSheet.create({
  place: { minWidth: 16 },
  words: { flex: 1 },
  heading: { alignItems: 'flex-start', rowGap: 0 },
  // In large text the figure drops to a line of its own.
  title: { flex: 1, minWidth: '50%' },
});

export default RankedRow;

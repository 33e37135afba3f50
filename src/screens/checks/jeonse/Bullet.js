import { StyleSheet } from 'react-native';
import { AppText, Row } from '../../../components';

const Bullet = ({ mark = '•', children }) => (
  <Row accessible style={styles.row}>
    <AppText variant="amount" color="link">
      {mark}
    </AppText>
    <AppText color="soft" style={styles.words}>
      {children}
    </AppText>
  </Row>
);

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  words: { flex: 1 },
});

export default Bullet;

import { StyleSheet } from 'react-native';
import { radius, space, TONES, useColors } from '../../constants/theme';
import AppText from '../controls/AppText';
import Icon from '../controls/Icon';
import Row from './Row';

const Tag = ({ title, tone = 'neutral', icon = TONES[tone].icon }) => {
  const { ink, ground } = TONES[tone];
  return (
    <Row
      gap="xs"
      style={[styles.tag, { backgroundColor: useColors()[ground] }]}
    >
      {icon && <Icon name={icon} size={13} color={ink} />}
      <AppText variant="caption" color={ink} style={styles.title}>
        {title}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
  title: { flexShrink: 1 },
});

export default Tag;

import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import AppText from '../controls/AppText';
import Icon from '../controls/Icon';
import Row from './Row';

const Section = ({ title, icon, caption, action, style, children }) => (
  <View style={[styles.section, style]}>
    <View>
      <Row>
        {icon && <Icon name={icon} color="link" />}
        <AppText
          role="heading"
          aria-level={2}
          variant="section"
          style={styles.title}
        >
          {title}
        </AppText>
        {action}
      </Row>
      {Boolean(caption) && (
        <AppText variant="small" color="muted">
          {caption}
        </AppText>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: space.md },
  title: { flex: 1 },
});

export default Section;

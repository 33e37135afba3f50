import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import AppText from '../controls/AppText';
import Button from '../controls/Button';
import Icon from '../controls/Icon';

// `action` holds the props of the one button that leads on.
const EmptyState = ({ icon, title, message, action, compact, ...props }) => (
  <View style={[styles.state, !compact && styles.roomy]} {...props}>
    {icon && !compact && <Icon name={icon} size={56} color="fieldEdge" />}
    <AppText variant={compact ? 'strong' : 'cardTitle'} align="center">
      {title}
    </AppText>
    {Boolean(message) && (
      <AppText color="soft" align="center">
        {message}
      </AppText>
    )}
    {action && (
      <Button compact variant="secondary" style={styles.action} {...action} />
    )}
  </View>
);

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
  },
  roomy: { flexGrow: 1, padding: space.xxl },
  action: { marginTop: space.xs, paddingHorizontal: space.gutter },
});

export default EmptyState;

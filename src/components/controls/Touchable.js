import { Platform, Pressable, StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../constants/theme';

const Touchable = ({
  role = 'button',
  label,
  disabled,
  style,
  onPress,
  ...props
}) => (
  <Pressable
    // iOS has no trait for a tab, and would read one as plain text.
    role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress?.()}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});

export default Touchable;

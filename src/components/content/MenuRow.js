import { StyleSheet, View } from 'react-native';
import { radius, space, TONES, useColors } from '../../constants/theme';
import AppText from '../controls/AppText';
import Icon from '../controls/Icon';
import Touchable from '../controls/Touchable';

const MenuRow = ({
  title,
  caption,
  icon,
  tone = 'info',
  trailingIcon = 'chevron-forward',
  style,
  ...props
}) => {
  const colors = useColors();
  const { ink, ground } = TONES[tone];
  return (
    <Touchable
      label={caption ? `${title}, ${caption}` : title}
      style={[styles.row, style]}
      {...props}
    >
      {icon && (
        <View style={[styles.disc, { backgroundColor: colors[ground] }]}>
          <Icon name={icon} size={18} color={ink} />
        </View>
      )}
      <View style={styles.words}>
        <AppText variant="strong" style={styles.title}>
          {title}
        </AppText>
        {Boolean(caption) && (
          <AppText variant="small" color="muted">
            {caption}
          </AppText>
        )}
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={18} color="muted" />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  words: { flex: 1 },
  title: { fontSize: 16 },
});

export default MenuRow;

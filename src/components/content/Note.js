import { View } from 'react-native';
import {
  radius,
  space,
  themedStyles,
  TONES,
  useColors,
} from '../../constants/theme';
import AppText from '../controls/AppText';
import Icon from '../controls/Icon';

// How a figure was worked out. With a `tone` (safe, caution, danger) it is a verdict or a warning.
const Note = ({ title, tone, style, children, ...props }) => {
  const styles = useStyles();
  const colors = useColors();
  const { ink = 'soft', ground = 'noteWash', icon } = TONES[tone] ?? {};
  return (
    <View
      style={[
        styles.note,
        !icon && styles.edged,
        { backgroundColor: colors[ground] },
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={ink} style={styles.icon} />}
      <View style={styles.words}>
        {Boolean(title) && (
          <AppText variant="strong" color={ink}>
            {title}
          </AppText>
        )}
        {Boolean(children) && <AppText color={ink}>{children}</AppText>}
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  note: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.badge,
  },
  edged: { borderLeftWidth: 3, borderLeftColor: colors.glow },
  icon: { marginTop: 2 },
  words: { flex: 1 },
}));

export default Note;

import { View } from 'react-native';
import { radius, space, themedStyles, useColors } from '../../constants/theme';
import { AppText, Icon, Touchable } from '..';

// Colour tokens for each state.
const LOOKS = {
  plain: { ground: 'fill', edge: 'onFill', ink: 'onFill', well: 'fillDeep' },
  quiet: { ground: 'card', edge: 'fieldEdge', ink: 'soft', well: 'well' },
  selected: { ground: 'text', edge: 'card', ink: 'card', well: 'soft' },
};

const Words = props => (
  <AppText numberOfLines={1} maxFontSizeMultiplier={1.2} {...props} />
);

// A bubble whose tip marks the spot. A cluster marks no one spot, so it is round
// and has no tip.
const Pin = ({ pin, onPress }) => {
  const { label, detail, caption, badge, cluster, quiet, selected } = pin;
  const styles = useStyles();
  const colors = useColors();
  const { ground, edge, ink, well } =
    LOOKS[(selected && 'selected') || (quiet ? 'quiet' : 'plain')];
  const paint = { backgroundColor: colors[ground], borderColor: colors[edge] };

  const bubble = (
    <>
      <View style={[styles.bubble, cluster && styles.round, paint]}>
        <View style={styles.line}>
          {label ? (
            <Words variant="cardTitle" color={ink} style={styles.label}>
              {label}
            </Words>
          ) : (
            <Icon name="home" size={18} color={ink} />
          )}
          {Boolean(detail) && (
            <Words variant="caption" color={ink}>
              {detail}
            </Words>
          )}
          {Boolean(badge) && cluster && (
            <View style={[styles.badge, { backgroundColor: colors[well] }]}>
              <Words variant="caption" color={ink} style={styles.fine}>
                {badge}
              </Words>
            </View>
          )}
        </View>
        {Boolean(caption) && (
          <Words variant="caption" color={ink} style={styles.fine}>
            {caption}
          </Words>
        )}
      </View>
      {Boolean(badge) && !cluster && (
        <View style={[styles.badge, styles.corner]}>
          <Words variant="caption" color="text" style={styles.fine}>
            {badge}
          </Words>
        </View>
      )}
      {!cluster && <View style={[styles.tip, paint]} />}
    </>
  );

  return onPress ? (
    <Touchable
      label={
        pin.accessibilityLabel ?? [label, caption].filter(Boolean).join(', ')
      }
      onPress={() => onPress(pin)}
      style={styles.pin}
    >
      {bubble}
    </Touchable>
  ) : (
    <View style={styles.pin}>{bubble}</View>
  );
};

const useStyles = themedStyles(colors => ({
  // The padding holds the corner badge, which a phone would clip outside it.
  pin: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: 10,
    paddingHorizontal: space.sm,
  },
  bubble: {
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.badge + 2,
    borderWidth: 1,
    boxShadow: `0 2px 5px ${colors.pinShadow}`,
  },
  round: { borderRadius: radius.pill },
  line: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  label: { fontSize: 14 },
  badge: {
    minWidth: 16,
    alignItems: 'center',
    marginRight: -2,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
  corner: {
    position: 'absolute',
    top: 0,
    right: 2,
    minWidth: 18,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.card,
  },
  fine: { maxWidth: 88, fontSize: 11, lineHeight: 16 },
  tip: {
    width: 9,
    height: 9,
    marginTop: -5,
    marginBottom: 2,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    transform: [{ rotate: '45deg' }],
  },
}));

export default Pin;

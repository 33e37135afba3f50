import { useTranslation } from 'react-i18next';
import { radius, space, themedStyles } from '../../constants/theme';
import { AppText, Icon, IconButton, Row, Touchable } from '..';

// Looks like a field, and opens the region sheet.
const RegionButton = ({
  label,
  value,
  placeholder,
  onPress,
  onClear,
  style,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.box, style]}>
      <Touchable
        label={`${label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={styles.target}
      >
        <Icon name="location-outline" color="link" />
        <AppText
          variant={value ? 'strong' : 'body'}
          color={value ? 'text' : 'muted'}
          style={styles.words}
        >
          {value ?? placeholder}
        </AppText>
        {!onClear && <Icon name="chevron-down" color="muted" />}
      </Touchable>
      {onClear && (
        <IconButton
          icon="close-circle"
          variant="plain"
          color="muted"
          label={t('region.remove', { name: value })}
          onPress={onClear}
        />
      )}
    </Row>
  );
};

const useStyles = themedStyles(colors => ({
  box: {
    paddingRight: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.card,
  },
  target: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  words: { flex: 1 },
}));

export default RegionButton;

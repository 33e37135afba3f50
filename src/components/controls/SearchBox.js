import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../constants/theme';
import BareInput from './BareInput';
import Icon from './Icon';
import IconButton from './IconButton';

const SearchBox = ({
  label,
  placeholder = label,
  value,
  onChangeText,
  style,
  ...props
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.box, style]}>
      <Icon name="search" color="link" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
      />
      {Boolean(value) && (
        <IconButton
          icon="close-circle"
          variant="plain"
          color="muted"
          label={t('common.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.glowShadow,
    backgroundColor: colors.card,
    boxShadow: `0 3px 10px ${colors.faintGlow}`,
  },
}));

export default SearchBox;

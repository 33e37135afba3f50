import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, BarText, Icon, Touchable } from '../components';
import { glowShadow, radius, themedStyles } from '../constants/theme';
import { useKeyboardShown } from '../hooks/useKeyboardShown';

const Tab = ({ title, icon, raised, active, onPress }) => {
  const styles = useStyles();
  const ink = active ? 'link' : 'muted';
  return (
    <Touchable
      role="tab"
      label={title}
      aria-selected={active}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.icon, raised && styles.raised]}>
        <Icon
          name={active ? icon : `${icon}-outline`}
          size={active || raised ? 26 : 22}
          color={raised ? 'onFill' : ink}
        />
      </View>
      <BarText>
        <AppText variant="caption" color={ink}>
          {title}
        </AppText>
      </BarText>
    </Touchable>
  );
};

const TabBar = ({ state, descriptors, navigation, insets }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useKeyboardShown()) {
    return null;
  }
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name, params }, index) => (
        <Tab
          key={key}
          title={t(`common.tabs.${name}`)}
          icon={descriptors[key].options.icon}
          raised={descriptors[key].options.raised}
          active={index === state.index}
          onPress={() => navigation.navigate(name, params)}
        />
      ))}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
    backgroundColor: colors.card,
    boxShadow: `0 -2px 8px ${colors.shadow}`,
  },
  tab: {
    flex: 1,
    height: 70,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: 10,
  },
  icon: { height: 28, alignItems: 'center', justifyContent: 'center' },
  raised: {
    width: 52,
    height: 52,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
    ...glowShadow(colors),
  },
}));

export default TabBar;

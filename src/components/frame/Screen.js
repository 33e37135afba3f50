import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles, TOUCH_SIZE } from '../../constants/theme';
import Row from '../content/Row';
import AppText from '../controls/AppText';
import BarText from '../controls/BarText';
import IconButton from '../controls/IconButton';

// A pushed screen. Its child is a Body or a PagedList; `action` is an IconButton.
const Screen = ({ title, action, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.page}>
      <BarText>
        <Row
          style={[
            styles.header,
            { paddingTop: useSafeAreaInsets().top + space.sm },
          ]}
        >
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
          <AppText
            role="heading"
            variant="section"
            align="center"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </AppText>
          <View style={styles.action}>{action}</View>
        </Row>
      </BarText>
      {children}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    backgroundColor: colors.card,
  },
  title: { flex: 1 },
  action: { minWidth: TOUCH_SIZE },
}));

export default Screen;

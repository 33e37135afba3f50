import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../../constants/theme';
import { useFormat, useOffline, useStatus } from '../../hooks';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import Row from '../content/Row';
import AppText from '../controls/AppText';
import Icon from '../controls/Icon';

// What the user must know before trusting any screen.
export const useBanners = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { sample, data } = useStatus() ?? {};
  return [
    useOffline() && {
      role: 'alert',
      icon: 'cloud-offline',
      title: t('common.offline'),
      detail: t('common.offlineDetail'),
    },
    data?.refreshFailed && {
      icon: 'time',
      title: t('common.refreshFailed'),
      detail:
        data.lastUpdatedAt &&
        t('common.lastUpdated', { date: format.date(data.lastUpdatedAt) }),
    },
    sample && {
      icon: 'flask',
      title: t('common.sampleData'),
      detail: t(`common.sampleDetail.${sample}`),
    },
  ].filter(Boolean);
};

const Banners = ({ banners }) => {
  const styles = useStyles();
  useAnnouncement(banners.find(({ role }) => role === 'alert')?.title);
  return (
    <View style={[styles.strip, { paddingTop: useSafeAreaInsets().top }]}>
      {banners.map(({ role = 'status', icon, title, detail }) => (
        <Row key={icon} wrap accessible role={role} style={styles.banner}>
          <Icon name={icon} size={13} color="onFill" />
          <AppText variant="caption" color="onFill">
            {title}
          </AppText>
          <AppText variant="small" color="onFill">
            {detail}
          </AppText>
        </Row>
      ))}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  strip: { backgroundColor: colors.slate },
  banner: {
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
  },
}));

export default Banners;

import { useTranslation } from 'react-i18next';
import {
  AppText,
  Body,
  Card,
  ChoiceChips,
  MenuRow,
  Row,
  TabScreen,
} from '../../components';
import { useFormat, useStatus } from '../../hooks';
import { useFreshUser } from '../../hooks/useFreshUser';
import { chooseLanguage } from '../../i18n';
import ProfileCard from './ProfileCard';
import SecurityMenu from './SecurityMenu';

// Each language is named in itself, for someone who cannot read the current one.
const LANGUAGES = [
  { value: 'ko', label: '한국어' },
  { value: 'en', label: 'English' },
];

const AccountScreen = ({ navigation }) => {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const user = useFreshUser();
  const latestDealDate = useStatus()?.data?.latestDealDate;

  return (
    <TabScreen title={t('common.tabs.Account')}>
      <Body>
        <ProfileCard user={user} />
        <Card>
          <MenuRow
            icon="options"
            title={t('account.savedFilters')}
            onPress={() => navigation.navigate('SavedFilters')}
          />
          <MenuRow
            icon="shield-checkmark"
            title={t('account.jeonseHistory')}
            onPress={() => navigation.navigate('JeonseHistory')}
          />
          <MenuRow
            icon="business"
            title={t('account.officeApplication')}
            onPress={() => navigation.navigate('OfficeApplication')}
          />
        </Card>
        <Card>
          <Row spread wrap>
            <AppText variant="cardTitle">{t('account.language')}</AppText>
            <ChoiceChips
              label={t('account.language')}
              options={LANGUAGES}
              value={i18n.language}
              onChange={chooseLanguage}
            />
          </Row>
        </Card>
        {user && <SecurityMenu user={user} />}
        {latestDealDate && (
          <AppText variant="small" color="muted" align="center">
            {t('account.dataDate', { date: format.date(latestDealDate) })}
          </AppText>
        )}
      </Body>
    </TabScreen>
  );
};

export default AccountScreen;

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Body, Button, Card, MenuRow, QueryState } from '../../components';
import OfficeCard from '../components/OfficeCard';
import { useOwnOffice } from '../hooks/useOwnOffice';

const MENU = [
  { screen: 'MyListings', words: 'listings', icon: 'home' },
  { screen: 'ListingCheck', words: 'check', icon: 'pulse' },
  { screen: 'OpenRequests', words: 'requests', icon: 'mail-open' },
  { screen: 'SentProposals', words: 'sent', icon: 'paper-plane' },
  { screen: 'OfficeApplication', words: 'office', icon: 'business' },
];

const MyOfficePane = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOwnOffice();

  return (
    <Body>
      <QueryState compact query={query}>
        {office => (
          <OfficeCard office={office}>
            <Button
              icon="add"
              variant={office.verified ? 'primary' : 'neutral'}
              title={t('agent.form.new')}
              onPress={() => navigation.navigate('ListingForm')}
            />
          </OfficeCard>
        )}
      </QueryState>
      <Card>
        {MENU.map(({ screen, words, icon }) => (
          <MenuRow
            key={screen}
            icon={icon}
            title={t(`agent.${words}.title`)}
            caption={t(`agent.${words}.caption`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Card>
    </Body>
  );
};

export default MyOfficePane;

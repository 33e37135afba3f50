import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, MenuRow, Section } from '../../components';
import AdRow from './AdRow';

const FACTS = ['phone', 'brokerName', 'registrationNo', 'address'];

const ListingOffice = ({ office }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section icon="people" title={t('offices.title')}>
      <Card>
        <MenuRow
          icon={office.verified ? 'shield-checkmark' : 'storefront'}
          tone={office.verified ? 'safe' : 'neutral'}
          title={office.name}
          caption={office.verified && t('offices.verified')}
          onPress={() => navigation.navigate('Office', { officeId: office.id })}
        />
        {FACTS.map(name => (
          <AdRow
            key={name}
            label={t(`offices.facts.${name}`)}
            value={office[name]}
          />
        ))}
      </Card>
    </Section>
  );
};

export default ListingOffice;

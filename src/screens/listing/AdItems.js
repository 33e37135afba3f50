import { useTranslation } from 'react-i18next';
import { LISTING_AD_ITEMS } from '../../../domain/listing';
import { Card, Section, ValueRow } from '../../components';
import { useFormat } from '../../hooks';
import AdRow from './AdRow';

const AdItems = ({ listing }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const writers = {
    approvalDate: format.date,
    moveInDate: format.date,
    direction: name => t(`agent.directions.${name}`),
    maintenanceFeeKrw: format.fullWon,
  };

  return (
    <Section icon="document-text" title={t('listing.ad.title')}>
      <Card>
        {LISTING_AD_ITEMS.map(name => (
          <AdRow
            key={name}
            label={t(`agent.adItems.${name}`)}
            value={listing[name]}
            write={writers[name]}
          />
        ))}
        <AdRow
          label={t('listing.ad.tenant')}
          value={listing.tenantInPlace}
          write={inPlace =>
            inPlace ? t('agent.form.hasTenant') : t('agent.form.noTenant')
          }
        />
        <ValueRow
          label={t('listing.ad.updated')}
          value={format.date(listing.updatedAt)}
        />
      </Card>
    </Section>
  );
};

export default AdItems;

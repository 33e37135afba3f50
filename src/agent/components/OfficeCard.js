import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Note, Row, Tag } from '../../components';

const STATE_TONES = {
  pending: 'caution',
  verified: 'safe',
  rejected: 'danger',
  revoked: 'danger',
};

const OfficeCard = ({ office, children }) => {
  const { t } = useTranslation();
  const { state, reason } = office;
  return (
    <Card>
      <View>
        <Row spread wrap>
          <AppText variant="section">{office.name}</AppText>
          <Tag
            tone={STATE_TONES[state]}
            title={t(`agent.office.state.${state}`)}
          />
        </Row>
        <AppText variant="small" color="muted">
          {`${office.registrationNo} · ${office.phone}`}
        </AppText>
      </View>
      {Boolean(reason) && (
        <Note tone="danger" title={t('agent.office.reason')}>
          {reason}
        </Note>
      )}
      <AppText color="soft">
        {t(`agent.office.meaning.${state}`, { listings: office.listingCount })}
      </AppText>
      {children}
    </Card>
  );
};

export default OfficeCard;

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Row, Tag } from '../../components';
import ListingRow from '../../components/ListingRow';
import { space, themedStyles } from '../../constants/theme';
import { useFormat } from '../../hooks';
import Remark from './Remark';

const STATUS_TONES = { sent: 'info', accepted: 'safe', declined: 'neutral' };

// What both sides see of a proposal. `children` are what one side can do.
const ProposalCard = ({ proposal, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { listing, status } = proposal;
  const details = (
    <>
      <Row spread wrap>
        <Tag
          tone={STATUS_TONES[status]}
          title={t(`requests.proposal.status.${status}`)}
        />
        <AppText variant="small" color="muted">
          {format.date(proposal.createdAt)}
        </AppText>
      </Row>
      {!proposal.available && (
        <AppText color="soft">
          {t('requests.errors.listing_unavailable')}
        </AppText>
      )}
      <Remark text={proposal.message} />
      {children}
    </>
  );
  return listing ? (
    <ListingRow listing={listing}>
      <View style={styles.rule} />
      {details}
    </ListingRow>
  ) : (
    <Card>{details}</Card>
  );
};

const useStyles = themedStyles(colors => ({
  rule: { height: 1, marginVertical: space.xs, backgroundColor: colors.line },
}));

export default ProposalCard;

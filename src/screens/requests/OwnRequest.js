import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Card, Row } from '../../components';
import { space, themedStyles } from '../../constants/theme';
import { useSave } from '../../hooks';
import { closeRequest, deleteRequest } from '../../services/requests';
import ReceivedProposal from './ReceivedProposal';
import RequestSummary from './RequestSummary';

const ENDINGS = { close: closeRequest, delete: deleteRequest };

// A request, with the proposals that still matter threaded under it.
const OwnRequest = ({ request }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, proposalCount } = request;
  const shown = request.proposals.filter(({ status }) => status !== 'declined');

  const ending = request.status === 'open' ? 'close' : 'delete';
  const end = useSave(() => ENDINGS[ending](id), {
    confirm: {
      title: t(`requests.end.${ending}.question`),
      message: t(`requests.end.${ending}.message`),
      confirmLabel: t(`requests.end.${ending}.action`),
      destructive: true,
    },
  });

  return (
    <View style={styles.stack}>
      <Card>
        <RequestSummary request={request} />
        <Row spread wrap>
          <AppText variant="strong">
            {t('requests.proposalCount', { count: proposalCount })}
          </AppText>
          <Button
            compact
            variant="neutral"
            title={t(`requests.end.${ending}.action`)}
            disabled={end.disabled}
            onPress={end.save}
          />
        </Row>
      </Card>
      {proposalCount > 0 && (
        <View style={[styles.stack, styles.thread]}>
          {shown.map(proposal => (
            <ReceivedProposal key={proposal.id} proposal={proposal} />
          ))}
          {proposalCount > shown.length && (
            <Button
              compact
              variant="secondary"
              title={t('requests.allProposals')}
              onPress={() =>
                navigation.navigate('RequestProposals', { requestId: id })
              }
            />
          )}
        </View>
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  stack: { gap: space.sm },
  thread: {
    marginBottom: space.md,
    paddingLeft: space.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.glow,
  },
}));

export default OwnRequest;

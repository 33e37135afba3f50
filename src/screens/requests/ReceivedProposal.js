import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, MenuRow, Note, Row } from '../../components';
import { useSave } from '../../hooks';
import { answerProposal } from '../../services/requests';
import { dial } from '../../utils/dial';
import ProposalCard from './ProposalCard';

const Answer = ({ proposal, status, variant }) => {
  const { t } = useTranslation();
  const title = t(`requests.answer.${status}.action`);
  const { save, saving, disabled } = useSave(
    () => answerProposal(proposal.id, status),
    {
      confirm: {
        title: t(`requests.answer.${status}.question`),
        message: t(`requests.answer.${status}.message`),
        confirmLabel: title,
      },
    },
  );
  return (
    <Button
      compact
      variant={variant}
      title={title}
      busy={saving}
      disabled={disabled}
      onPress={save}
      style={styles.answer}
    />
  );
};

const ReceivedProposal = ({ proposal }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { office, status } = proposal;

  return (
    <ProposalCard proposal={proposal}>
      {office.verified ? (
        <MenuRow
          icon="business"
          title={office.name}
          caption={office.phone}
          onPress={() => navigation.navigate('Office', { officeId: office.id })}
        />
      ) : (
        <Note tone="danger" title={office.name}>
          {t('requests.proposal.revoked')}
        </Note>
      )}
      {status === 'sent' && (
        <Row>
          <Answer proposal={proposal} status="declined" variant="neutral" />
          {proposal.available && (
            <Answer proposal={proposal} status="accepted" variant="primary" />
          )}
        </Row>
      )}
      {status === 'accepted' && office.verified && (
        <Button
          compact
          variant="call"
          icon="call"
          title={t('requests.proposal.contact')}
          onPress={() => dial(office.phone)}
        />
      )}
    </ProposalCard>
  );
};

const styles = StyleSheet.create({ answer: { flex: 1 } });

export default ReceivedProposal;

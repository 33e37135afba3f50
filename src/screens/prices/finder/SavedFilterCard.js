import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card, IconButton, Row, Touchable } from '../../../components';
import { useSave } from '../../../hooks';
import { deleteFilter } from '../../../services/filters';
import ConditionsSummary from './ConditionsSummary';

const SavedFilterCard = ({ filter, onOpen, onRename }) => {
  const { t } = useTranslation();
  const { id, name } = filter;
  const removal = useSave(() => deleteFilter(id), {
    confirm: {
      title: t('finder.confirmDelete', { name }),
      confirmLabel: t('common.delete'),
      destructive: true,
    },
    done: t('finder.deleted'),
  });
  return (
    <Card>
      <Row gap="xs">
        <Touchable onPress={onOpen} style={styles.words}>
          <AppText variant="cardTitle">{name}</AppText>
          <ConditionsSummary conditions={filter} />
        </Touchable>
        <IconButton
          icon="pencil"
          label={t('finder.rename', { name })}
          disabled={removal.disabled}
          onPress={onRename}
        />
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('finder.delete', { name })}
          disabled={removal.disabled}
          onPress={removal.save}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ words: { flex: 1 } });

export default SavedFilterCard;

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ratioText } from '../../../../domain/jeonse';
import { AppText, Card, IconButton, Row, Tag } from '../../../components';
import { space } from '../../../constants/theme';
import { useCheckWords } from './useCheckWords';

const HistoryRow = ({ check, deleteDisabled, onOpen, onDelete }) => {
  const { t } = useTranslation();
  const { home, terms, level, findings, checkedOn } = useCheckWords(check);
  const verdict = `${level} ${ratioText(check.ratio)}`;
  const titles = findings.map(finding => finding.title);
  const label = [home, check.address, verdict, ...titles, terms, checkedOn];
  return (
    <View>
      <Card label={label.join(', ')} onPress={onOpen}>
        <View style={styles.clearOfDelete}>
          <AppText variant="cardTitle">{home}</AppText>
          <AppText variant="small" color="muted">
            {check.address}
          </AppText>
        </View>
        <Row wrap gap="xs">
          <Tag tone={check.risk} title={verdict} />
          {findings.map(({ title, tone }) => (
            <Tag key={title} tone={tone} title={title} />
          ))}
        </Row>
        <AppText variant="strong">{terms}</AppText>
        <AppText variant="small" color="muted">
          {checkedOn}
        </AppText>
      </Card>
      <View style={styles.delete}>
        <IconButton
          icon="trash-outline"
          variant="plain"
          color="muted"
          label={t('jeonse.history.delete', { home })}
          disabled={deleteDisabled}
          onPress={onDelete}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  clearOfDelete: { paddingRight: space.xxl },
  delete: { position: 'absolute', top: space.xs, right: space.xs },
});

export default HistoryRow;

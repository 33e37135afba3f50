import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Row, Tag } from '../../../components';
import { useFormat } from '../../../hooks';

// Stays in view, above the keyboard too, so the answer follows the typing.
const CashBar = ({ cost, wrongField, atResult, onJump }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const prompt = wrongField ? t('cost.fixField', { field: t(`cost.fields.${wrongField}`) }) : t('cost.prompt');
  return (
    <Row wrap style={styles.bar}>
      <View role="status" aria-live="polite" style={styles.answer}>
        <AppText variant="caption" color="soft">{t('cost.cashNeeded')}</AppText>
        {cost ? (
          <AppText variant="figure" color="link">{format.fullWon(cost.cashNeeded)}</AppText>
        ) : (
          <AppText variant="cardTitle" color="muted">{prompt}</AppText>
        )}
        {cost?.loanShortfall > 0 && (
          <Tag tone="danger" title={t('cost.overLimit', { amount: format.exactWon(cost.loanShortfall) })} />
        )}
      </View>
      {cost && (
        <Button compact variant={atResult ? 'secondary' : 'primary'} title={atResult ? t('cost.toForm') : t('cost.toResult')} onPress={onJump} />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: { minHeight: 52 },
  answer: { flexGrow: 1, flexShrink: 1 },
});

export default CashBar;

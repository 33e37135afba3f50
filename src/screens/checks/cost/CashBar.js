import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Row, Tag } from '../../../components';
import { useFormat } from '../../../hooks';

const MAN_KRW = 10_000;

// Stays in view, above the keyboard too, so the answer follows the typing.
const CashBar = ({ cost, wrongField, atResult, onJump }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const roundedUp = krw => format.exactWon(Math.ceil(krw / MAN_KRW) * MAN_KRW);
  const prompt = wrongField
    ? t('cost.fixField', { field: t(`cost.fields.${wrongField}`) })
    : t('cost.prompt');
  return (
    <Row style={styles.bar}>
      <View role="status" aria-live="polite" style={styles.answer}>
        <AppText variant="caption" color="soft">
          {cost
            ? t('cost.cashWithCosts', {
                costs: roundedUp(cost.total + cost.closingCosts),
              })
            : t('cost.cashNeeded')}
        </AppText>
        {cost ? (
          <AppText variant="figure" color="link">
            {t('cost.about', { amount: roundedUp(cost.cashNeeded) })}
          </AppText>
        ) : (
          <AppText variant="cardTitle" color="muted">
            {prompt}
          </AppText>
        )}
        {cost?.loanShortfall > 0 && (
          <Tag
            tone="danger"
            title={t('cost.overLimit', {
              amount: format.exactWon(cost.loanShortfall),
            })}
          />
        )}
      </View>
      {cost && (
        <Button
          compact
          variant={atResult ? 'secondary' : 'primary'}
          title={atResult ? t('cost.toForm') : t('cost.toResult')}
          onPress={onJump}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: { minHeight: 52 },
  answer: { flex: 1 },
});

export default CashBar;

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Note,
  Section,
  ValueRow,
} from '../../../components';
import { space, themedStyles } from '../../../constants/theme';
import { useFormat } from '../../../hooks';
import { shareText } from '../../../utils/shareText';
import { costMessage, describeCost } from './costText';
import SharesBar from './SharesBar';

const Ledger = ({ rows, top, children, ...heading }) => {
  const styles = useStyles();
  return (
    <Card>
      <Section {...heading}>
        {top}
        {rows.map(row => (
          <View key={row.label} style={row.total && styles.sum}>
            <ValueRow {...row} />
          </View>
        ))}
        {children}
      </Section>
    </Card>
  );
};

const CostResult = ({ purchase, cost }) => {
  const { t } = useTranslation();
  const words = describeCost(t, useFormat(), purchase, cost);
  return (
    <>
      <Ledger
        icon="receipt"
        title={t('cost.taxesAndFees')}
        caption={words.premises}
        top={<SharesBar cost={cost} />}
        rows={words.itemized}
      >
        {words.tips.length > 0 && (
          <Note title={t('cost.nearThreshold')}>{words.tips.join('\n')}</Note>
        )}
      </Ledger>
      <Ledger
        icon="document-text"
        title={t('cost.closingCosts')}
        rows={words.closing}
      />
      <Ledger icon="business" title={t('cost.loanLimit')} rows={words.loan}>
        <Note>{words.loanNote}</Note>
      </Ledger>
      <Ledger icon="wallet" title={t('cost.allTold')} rows={words.cash}>
        {words.shortfall && <Note tone="danger">{words.shortfall}</Note>}
      </Ledger>
      <Button
        variant="secondary"
        icon="share-outline"
        title={t('cost.share')}
        onPress={() => shareText(costMessage(words))}
      />
      <AppText variant="small" color="muted">
        {words.dated}
      </AppText>
    </>
  );
};

const useStyles = themedStyles(colors => ({
  sum: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.line },
}));

export default CostResult;

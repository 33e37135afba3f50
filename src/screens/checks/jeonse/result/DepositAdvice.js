import { useTranslation } from 'react-i18next';
import { ratioText } from '../../../../../domain/jeonse';
import {
  AppText,
  Card,
  FigureTiles,
  Note,
  Row,
  Section,
  Tag,
} from '../../../../components';
import { useFormat } from '../../../../hooks';
import { useFigures } from './useFigures';

const AfterCut = ({ coverPct, limitKrw, ratio, risk, guarantee }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <AppText variant="strong">
        {t('jeonse.advice.cut', { pct: coverPct })}
      </AppText>
      <Row wrap gap="xs">
        <Tag
          tone={risk}
          title={`${t(`jeonse.level.${risk}`)} ${ratioText(ratio)}`}
        />
        {guarantee === 'refused' && (
          <Tag tone="danger" title={t('jeonse.guarantee.refused')} />
        )}
      </Row>
      <AppText color="soft">
        {t('jeonse.advice.cutDetail', { limit: format.exactWon(limitKrw) })}
      </AppText>
    </Card>
  );
};

const DepositAdvice = ({ result }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { largestDeposits } = useFigures(result);
  const lowSale =
    result.saleAtOrBelowDeposit ??
    result.recentSales.find(sale => sale.sameSize);
  return (
    <Section
      icon="chatbubbles-outline"
      title={t('jeonse.advice.title')}
      caption={
        result.seniorClaimsKrw === null && t('jeonse.advice.beforeClaims')
      }
    >
      {result.maxGuaranteedDepositKrw > 0 ? (
        <FigureTiles figures={largestDeposits} />
      ) : (
        <Note tone="danger">{t('jeonse.advice.none')}</Note>
      )}
      {lowSale?.priceKrw <= result.maxGuaranteedDepositKrw && (
        <Note tone="caution">
          {t('jeonse.advice.underSale', {
            price: format.exactWon(lowSale.priceKrw),
          })}
        </Note>
      )}
      {result.afterCut && <AfterCut {...result.afterCut} />}
    </Section>
  );
};

export default DepositAdvice;

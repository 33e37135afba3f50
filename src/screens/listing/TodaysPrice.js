import { useTranslation } from 'react-i18next';
import { AppText, Card, Note, Section } from '../../components';
import { useFormat } from '../../hooks';
import { gapPctText, sideOf } from './listingText';
import PriceWalk from './PriceWalk';
import { VERDICT_TONES } from './VerdictTag';

const Conclusion = ({ listing: { priceKrw, checkPrice, estimate } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { lowKrw, highKrw } = estimate;
  const nearestInRange = Math.min(Math.max(priceKrw, lowKrw), highKrw);
  return (
    <Note
      tone={checkPrice ? 'caution' : VERDICT_TONES[estimate.verdict]}
      title={t(`listing.today.gap.${sideOf(priceKrw, estimate.priceKrw)}`, {
        gap: format.won(Math.abs(estimate.priceKrw - priceKrw)),
        pct: gapPctText(estimate.underPct),
      })}
    >
      {t(`listing.today.inRange.${sideOf(priceKrw, nearestInRange)}`)}
    </Note>
  );
};

const TodaysPrice = ({ listing }) => {
  const { t } = useTranslation();
  return (
    <Section
      icon="pulse"
      title={t('listing.today.title')}
      caption={t('listing.today.caption')}
    >
      {listing.estimate ? (
        <Card>
          <PriceWalk listing={listing} />
          <Conclusion listing={listing} />
          <AppText variant="small" color="muted">
            {t('listing.today.limits')}
          </AppText>
        </Card>
      ) : (
        <Note title={t('listing.today.none')}>
          {t('listing.today.noneReason')}
        </Note>
      )}
    </Section>
  );
};

export default TodaysPrice;

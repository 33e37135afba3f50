import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { toM2 } from '../../../domain/area';
import { AREA_TOLERANCE_CM2 } from '../../../domain/discount';
import { Card, Note, Section } from '../../components';
import DealsChart from '../../components/charts/DealsChart';
import { useFormat, useStatus } from '../../hooks';

const Evidence = ({ listing }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const updatedAt = useStatus()?.data.lastUpdatedAt;
  const { priceKrw, averageKrw, comparableCount } = listing;
  const { latestSaleDate, ...chart } = listing.evidence;

  const levels = useMemo(
    () =>
      [
        { label: t('listing.asking'), priceKrw, emphasis: true },
        { label: t('listing.average'), priceKrw: averageKrw },
      ].filter(level => level.priceKrw !== null),
    [t, priceKrw, averageKrw],
  );
  const caption = t('listing.evidence.caption', {
    count: comparableCount,
    area: format.m2(listing.areaM2),
    tolerance: format.m2(toM2(AREA_TOLERANCE_CM2)),
  });
  const sources = [
    t('listing.evidence.source'),
    latestSaleDate &&
      t('listing.evidence.through', { date: format.date(latestSaleDate) }),
    updatedAt && t('listing.evidence.loaded', { date: format.date(updatedAt) }),
  ];

  return (
    <Section
      icon="stats-chart"
      title={t('listing.evidence.title')}
      caption={caption}
    >
      <Card>
        <DealsChart label={caption} levels={levels} {...chart} />
      </Card>
      <Note>{sources.filter(Boolean).join(' ')}</Note>
    </Section>
  );
};

export default Evidence;

import { useTranslation } from 'react-i18next';
import { DEFECTS } from '../../../../domain/jeonse';
import { isSameArea } from '../../../../domain/jeonseUnits';
import { useFormat } from '../../../hooks';

// Files write a unit as 101 or 101동, and as 201, 201호 or 지층.
export const unitName = ({ block, door }) =>
  `${block.replace(/[^동]$/, '$&동')} ${door.replace(/\d$/, '$&호')}`.trim();

const guaranteeFinding = (check, t, format) => {
  const title = t(`jeonse.guarantee.${check.guarantee}`);
  if (check.guarantee === 'refused') {
    const reasons = check.refusals.map(reason =>
      t(`jeonse.refusal.${reason}`, {
        pct: check.standard.seniorClaimsPct,
        ceiling: format.exactWon(check.ceilingKrw),
      }),
    );
    return { tone: 'danger', title, detail: reasons.join('\n') };
  }
  return DEFECTS.some(defect => check[defect] === null)
    ? {
        tone: 'caution',
        title: t('jeonse.finding.amountsPass'),
        detail: t('jeonse.finding.amountsPassDetail'),
      }
    : { tone: 'safe', title, detail: t('jeonse.finding.possibleDetail') };
};

// What must be said wherever the level is: on its card, in history, in a share.
const findingsOf = (check, t, format) => {
  const sale = check.saleAtOrBelowDeposit;
  return [
    check.guarantee !== 'unknown' && guaranteeFinding(check, t, format),
    sale && {
      tone: 'danger',
      title: t('jeonse.finding.sale'),
      detail: t('jeonse.finding.saleDetail', {
        area: format.m2(sale.areaM2),
        price: format.exactWon(sale.priceKrw),
        date: format.date(sale.dealDate),
      }),
    },
    !isSameArea(check.areaM2, check.assessedAreaM2) && {
      tone: 'caution',
      title: t('jeonse.finding.nearArea'),
      detail: t('jeonse.finding.nearAreaDetail', {
        area: format.m2(check.assessedAreaM2),
      }),
    },
    check.seniorClaimsKrw === null && {
      tone: 'caution',
      title: t('jeonse.finding.priceOnly'),
      detail: t(`jeonse.finding.priceOnlyDetail.${check.guarantee}`),
    },
  ].filter(Boolean);
};

export const useCheckWords = check => {
  const { t } = useTranslation();
  const format = useFormat();
  const claims = check.seniorClaimsKrw;
  const spareKrw = check.limitKrw - check.depositKrw - (claims ?? 0);
  const side = ['over', 'at', 'under'][Math.sign(spareKrw) + 1];
  return {
    home: [
      check.buildingName || check.address.split(' ').slice(-2).join(' '),
      check.unit && unitName(check.unit),
    ]
      .filter(Boolean)
      .join(' '),
    terms: t('jeonse.result.terms', {
      area: format.m2(check.areaM2),
      deposit: format.exactWon(check.depositKrw),
    }),
    level: t(`jeonse.level.${check.risk}`),
    margin: DEFECTS.some(defect => check[defect])
      ? t('jeonse.result.defect')
      : t(`jeonse.margin.${claims ? 'withClaims' : 'deposit'}.${side}`, {
          amount: format.exactWon(Math.abs(spareKrw)),
        }),
    findings: findingsOf(check, t, format),
    checkedOn: t('jeonse.result.checkedOn', {
      date: format.date(check.checkedOn),
    }),
  };
};

import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../hooks';

// A result's amounts as { label, value, caption? }, for the page and the share.
export const useFigures = result => {
  const { t } = useTranslation();
  const { exactWon } = useFormat();
  const { standard, seniorClaimsKrw } = result;
  return {
    workings: [
      {
        label: t('jeonse.sum.assessed', { year: result.assessedYear }),
        value: exactWon(result.assessedKrw),
      },
      {
        label: t('jeonse.sum.homeValue', { pct: standard.priceFactorPct }),
        value: exactWon(result.homeValueKrw),
      },
      {
        label: t('jeonse.sum.limit', { pct: standard.coverPct }),
        value: exactWon(result.limitKrw),
        color: 'link',
      },
      { label: t('jeonse.form.deposit'), value: exactWon(result.depositKrw) },
      {
        label: t('jeonse.register.claims'),
        value:
          seniorClaimsKrw === null
            ? t('jeonse.sum.notEntered')
            : exactWon(seniorClaimsKrw),
      },
    ],
    largestDeposits: [
      {
        label: t('jeonse.advice.safe'),
        value: exactWon(result.maxSafeDepositKrw),
      },
      {
        label: t('jeonse.advice.guaranteed'),
        value: exactWon(result.maxGuaranteedDepositKrw),
      },
    ],
  };
};

// The calculator's answer in words, for the screen and for sharing.
import {
  CLOSING_LINES,
  TOTAL_LINES,
} from '../../../../domain/cost/purchaseCost';

// The property type, then the reliefs claimed, or `otherwise` if there are none.
export const claimsText = (t, purchase, otherwise) => {
  const type = t(`common.propertyType.${purchase.type}`);
  if (purchase.type === 'officetel') {
    return type;
  }
  const claims = [
    'firstTime',
    'childbirth',
    purchase.homesAfter === 2 && 'temporaryTwoHomes',
  ]
    .filter(name => purchase[name])
    .map(name => t(`cost.fields.${name}`));
  return [type, claims.join(' · ') || otherwise].filter(Boolean).join(' · ');
};

const reasonText = (t, format, { code, ...figures }) => {
  const writers = [
    [/Krw$/, format.exactWon],
    [/M2$/, format.m2],
    [/^(date|lastDay)$/, format.date],
    [/^(borrower|zone)$/, name => t(`cost.loanCases.${name}`)],
  ];
  const written = Object.entries(figures).map(([name, value]) => {
    const [, write = String] =
      writers.find(([names]) => names.test(name)) ?? [];
    return [name, write(value)];
  });
  return t(`cost.reasons.${code}`, Object.fromEntries(written));
};

// Rows are ValueRow's props.
export const describeCost = (t, format, purchase, cost) => {
  const row = (label, krw, more) => ({
    label,
    value: format.fullWon(krw),
    ...more,
  });
  const why = line =>
    cost.reasons[line].map(reason => reasonText(t, format, reason)).join(' ');
  const rowsOf = lines =>
    lines.filter(why).map(line => {
      const name = t(`cost.lines.${line}`);
      return row(
        cost.estimates.includes(line) ? t('cost.estimated', { name }) : name,
        cost[line],
        { caption: why(line) },
      );
    });
  return {
    premises: [
      claimsText(t, purchase),
      format.m2(purchase.areaM2),
      t(`cost.homes.${purchase.homesAfter}`),
      purchase.regulated ? t('cost.fields.regulated') : t('cost.notRegulated'),
    ].join(' · '),
    itemized: [
      ...rowsOf(TOTAL_LINES),
      row(t('cost.total'), cost.total, { total: true }),
    ],
    closing: [
      ...rowsOf(CLOSING_LINES),
      row(t('cost.subtotal'), cost.closingCosts, { total: true }),
    ],
    loan:
      cost.maxLoan === null
        ? []
        : [row(t('cost.maxLoan'), cost.maxLoan, { caption: why('maxLoan') })],
    loanNote:
      cost.maxLoan === null
        ? t('cost.officetelLoan')
        : t('cost.incomeUnchecked'),
    shortfall:
      cost.loanShortfall > 0 &&
      t('cost.shortfall', {
        amount: format.fullWon(cost.loanShortfall),
        cash: format.fullWon(cost.cashAtLoanLimit),
      }),
    cash: [
      row(t('cost.fields.priceKrw'), purchase.priceKrw),
      row(t('cost.taxesAndFees'), cost.total),
      row(t('cost.closingCosts'), cost.closingCosts),
      purchase.loanKrw > 0 && row(t('cost.fields.loanKrw'), -purchase.loanKrw),
      row(t('cost.cashNeeded'), cost.cashNeeded, { total: true }),
    ].filter(Boolean),
    tips: cost.thresholds.map(({ code, edgeKrw, gainKrw, ratePct }) =>
      t(`cost.thresholds.${code}`, {
        edge: format.exactWon(edgeKrw),
        gain: format.exactWon(Math.round(gainKrw / 1000) * 1000),
        ratePct,
      }),
    ),
    dated: t('cost.dated', { date: format.date(cost.tablesDate) }),
  };
};

export const costMessage = words => {
  const lines = rows => rows.map(({ label, value }) => `${label}: ${value}`);
  return [
    [words.premises, ...lines(words.cash), words.shortfall],
    lines(words.itemized),
    lines(words.closing),
    [...lines(words.loan), words.loanNote, words.dated],
  ]
    .map(block => block.filter(Boolean).join('\n'))
    .join('\n\n');
};

// The listing check: what an office should put right, most serious first.
import { addDays, daysBetween, koreanDate } from './dates.js';
import { LISTING_LIFE_DAYS } from './discount.js';
import { LISTING_AD_ITEMS } from './listing.js';
import { OFFICE_AD_ITEMS } from './office.js';

const FAR_ABOVE_PCT = 10;
const FAR_BELOW_PCT = 20;
const NOTICE_DAYS = 14;

export const lastShownDate = ({ updatedAt }) =>
  addDays(koreanDate(updatedAt), LISTING_LIFE_DAYS);

// Today's price is the yardstick where there is one, since in a moving market
// a fair price is far from the year's average. A price within the estimate's
// likely range is never warned of, unless seekers see "check this price" on it.
const priceWarning = ({ priceKrw, averageKrw, checkPrice, estimate }) => {
  const basis = estimate && !checkPrice ? 'estimate' : 'average';
  const [referenceKrw, lowKrw, highKrw] =
    basis === 'estimate'
      ? [estimate.priceKrw, estimate.lowKrw, estimate.highKrw]
      : [averageKrw, averageKrw, averageKrw];
  if (referenceKrw === null) {
    return null;
  }
  const gap = (priceKrw - referenceKrw) * 100;
  const details = { basis, referenceKrw, pct: Math.abs(gap) / referenceKrw };
  if (priceKrw > highKrw && gap > referenceKrw * FAR_ABOVE_PCT) {
    const level = checkPrice ? 'danger' : 'caution';
    return { kind: 'farAbove', level, ...details };
  }
  if (priceKrw < lowKrw && -gap > referenceKrw * FAR_BELOW_PCT) {
    return { kind: 'suspiciouslyLow', level: 'danger', ...details };
  }
  return null;
};

// Why seekers cannot see a listing, or soon will not.
export const hidingWarning = (listing, today) => {
  if (listing.hiddenByOperator) {
    return { kind: 'hiddenByOperator', level: 'danger' };
  }
  const lastShownOn = lastShownDate(listing);
  const daysLeft = daysBetween(today, lastShownOn);
  if (daysLeft < 0) {
    return { kind: 'expired', level: 'danger', lastShownOn };
  }
  return daysLeft < NOTICE_DAYS
    ? { kind: 'expiresSoon', level: 'caution', lastShownOn }
    : null;
};

const missingFrom = (record, names, kind) => {
  const items = names.filter(name => record[name] === null);
  return items.length > 0 && { kind, level: 'caution', items };
};

export const seriousness = warning =>
  ['info', 'caution', 'danger'].indexOf(warning?.level);

export const listingWarnings = (listing, { today, office, duplicateId }) =>
  [
    hidingWarning(listing, today),
    priceWarning(listing),
    duplicateId && { kind: 'duplicate', level: 'caution', duplicateId },
    listing.lat === null && { kind: 'noPosition', level: 'caution' },
    missingFrom(listing, LISTING_AD_ITEMS, 'adItemsMissing'),
    missingFrom(office, OFFICE_AD_ITEMS, 'officeItemsMissing'),
    listing.dealType === 'sale' &&
      listing.averageKrw === null && {
        kind: 'fewDeals',
        level: 'info',
        dealCount: listing.comparableCount,
      },
  ]
    .filter(Boolean)
    .sort((a, b) => seriousness(b) - seriousness(a));

// The guarantee agency's (HUG's) standard. An operator can add later versions.
import { object } from 'yup';
import { priceField, REQUIRED, wholeField } from './fields.js';

export const DEFAULT_GUARANTEE_TABLE = {
  effectiveFrom: '2023-05-01',
  // HUG values a home at this share of its assessed price...
  priceFactorPct: 140,
  // ...and covers this share of that value.
  coverPct: 90,
  // Announced, with no date.
  plannedCoverPct: 80,
  // The most of the limit that claims ranking ahead of the tenant may take.
  seniorClaimsPct: 60,
  capitalCeilingKrw: 700_000_000,
  otherCeilingKrw: 500_000_000,
};

// The lower bounds refuse a factor typed in place of a percentage.
export const guaranteeTableForm = object({
  priceFactorPct: wholeField(50, 200).required(REQUIRED),
  coverPct: wholeField(10, 100).required(REQUIRED),
  plannedCoverPct: wholeField(10, 100).required(REQUIRED),
  seniorClaimsPct: wholeField(10, 100).required(REQUIRED),
  capitalCeilingKrw: priceField().required(REQUIRED),
  otherCeilingKrw: priceField().required(REQUIRED),
});

// Filters are the map routes' query parameters. `type` and `rank` have controls
// of their own; the rest are set in the filter sheet.

export const withoutSheetFilters = ({ type, rank }) => ({ type, rank });

export const sheetFilterCount = filters =>
  [
    filters.minPriceKrw || filters.maxPriceKrw,
    filters.minAreaM2 || filters.maxAreaM2,
    filters.minDiscountPct,
    filters.noLowFloors,
    filters.noTenant,
  ].filter(Boolean).length;

export { default as DongsField } from './DongsField';
export { default as RegionPicker } from './RegionPicker';
export { useRegion } from './useRegions';

export const COMPLEX_COLUMNS = [
  'type',
  'name',
  'dongCode',
  'regionName',
  'lot',
  'roadAddress',
  'lat',
  'lng',
  'households',
  'completionYear',
  'nearestElementaryM',
];

// A Complex as the API gives it.
export const COMPLEX_FIELDS = ['id', ...COMPLEX_COLUMNS];

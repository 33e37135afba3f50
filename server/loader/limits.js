// docs/data-files.md states each of these.
const MB = 1024 * 1024;

export const LIMITS = {
  unzippedBytes: 16 * 1024 * MB,
  zipEntries: 10_000,
  zipDepth: 2,
  innerZipBytes: 1024 * MB,
  xlsxBytes: 200 * MB,
  sheetBytes: 2048 * MB,
  sharedStringsBytes: 64 * MB,
  sheets: 50,
  geoJsonBytes: 32 * MB,
  geoJsonPoints: 1_000_000,
  lineLength: 32_000,
  badRowsAtStart: 10_000,
  keptRejections: 1000,
};

export const megabytes = bytes =>
  `${Math.ceil(bytes / MB).toLocaleString('en')} MB`;

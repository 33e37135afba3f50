export const font = weight => ({
  fontFamily: '"Pretendard Variable", system-ui, sans-serif',
  fontWeight: String(weight),
});

// A table cell's main text, over those of its details that are known.
export const twoLines = (main, ...details) => (
  <>
    <div>{main}</div>
    <small>{details.filter(Boolean).join(' · ')}</small>
  </>
);

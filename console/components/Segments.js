const Segments = ({ label, options, labelOf, value, onChange }) => (
  <div className="segments" role="group" aria-label={label}>
    {options.map(option => (
      <button
        key={option}
        type="button"
        aria-pressed={option === value}
        onClick={() => onChange(option)}
      >
        {labelOf(option)}
      </button>
    ))}
  </div>
);

export default Segments;

// `about` names the row that a button acts on, for screen readers.
const Button = ({ tone = 'plain', about, children, ...rest }) => (
  <button
    type="button"
    className={`button ${tone}`}
    aria-label={about && `${children}: ${about}`}
    {...rest}
  >
    {children}
  </button>
);

export default Button;

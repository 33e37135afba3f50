import Icon from './Icon';

const ICONS = {
  info: 'information-circle',
  safe: 'checkmark-circle',
  caution: 'alert-circle',
  danger: 'close-circle',
};

export const Tag = ({ tone = 'info', children }) => (
  <span className={`tag ${tone}`}>
    <Icon name={ICONS[tone]} />
    {children}
  </span>
);

const Notice = ({ tone = 'info', children }) => (
  <div
    className={`notice ${tone}`}
    role={tone === 'danger' ? 'alert' : 'status'}
  >
    <Icon name={ICONS[tone]} />
    <div>{children}</div>
  </div>
);

export default Notice;

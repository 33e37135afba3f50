import { create } from 'zustand';
import Icon from './Icon';

const SHOWN_MS = 5000;

const useToast = create(() => ({ text: null }));

let timer;

// Confirms an action whose row may have left the list.
export const toast = text => {
  clearTimeout(timer);
  timer = setTimeout(() => useToast.setState({ text: null }), SHOWN_MS);
  useToast.setState({ text });
};

const Toast = () => {
  const { text } = useToast();
  return (
    <div className="toast" aria-live="polite">
      {text && (
        <div className="notice safe">
          <Icon name="checkmark-circle" />
          <div>{text}</div>
        </div>
      )}
    </div>
  );
};

export default Toast;

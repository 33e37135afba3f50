import { useEffect, useRef } from 'react';
import { createPortal } from 'react-dom';

const Dialog = ({ title, onClose, children }) => {
  const element = useRef();
  useEffect(() => {
    const opener = document.activeElement;
    element.current.showModal();
    return () => opener?.focus({ preventScroll: true });
  }, []);
  // Escape is easily hit, as when leaving a Korean syllable half typed.
  const keepTypedText = event =>
    element.current.querySelector('[data-dirty=true]') &&
    event.preventDefault();
  return createPortal(
    <dialog
      ref={element}
      aria-label={title}
      onCancel={keepTypedText}
      onClose={onClose}
    >
      <div className="stack">
        <h2>{title}</h2>
        {children}
      </div>
    </dialog>,
    document.body,
  );
};

export default Dialog;

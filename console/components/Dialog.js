import { useEffect, useRef } from 'react';
import { createPortal } from 'react-dom';

const Dialog = ({ title, onClose, children }) => {
  const element = useRef();
  useEffect(() => {
    const opener = document.activeElement;
    element.current.showModal();
    return () => opener?.focus();
  }, []);
  return createPortal(
    <dialog ref={element} aria-label={title} onClose={onClose}>
      <div className="stack">
        <h2>{title}</h2>
        {children}
      </div>
    </dialog>,
    document.body,
  );
};

export default Dialog;

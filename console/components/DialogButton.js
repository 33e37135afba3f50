import { useState } from 'react';
import Button from './Button';
import Dialog from './Dialog';
import Form from './Form';

// A row's action that asks first: its button opens a form in a dialog.
const DialogButton = ({ label, about, buttonTone, ...form }) => {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Button tone={buttonTone} about={about} onClick={() => setOpen(true)}>
        {label}
      </Button>
      {open && (
        <Dialog title={`${label}: ${about}`} onClose={close}>
          <Form submitLabel={label} {...form} onDone={close} onCancel={close} />
        </Dialog>
      )}
    </>
  );
};

export default DialogButton;

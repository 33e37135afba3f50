import { useState } from 'react';
import Button from './Button';
import Dialog from './Dialog';
import Form from './Form';
import { toast } from './Toast';

// A row's action that asks first: its button opens a form in a dialog.
// `done` says what happened.
const DialogButton = ({ label, about, done, buttonTone, ...form }) => {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const finish = () => {
    close();
    toast(done && `${done}: ${about}`);
  };
  return (
    <>
      <Button tone={buttonTone} about={about} onClick={() => setOpen(true)}>
        {label}
      </Button>
      {open && (
        <Dialog title={`${label}: ${about}`} onClose={close}>
          <Form
            submitLabel={label}
            {...form}
            onDone={finish}
            onCancel={close}
          />
        </Dialog>
      )}
    </>
  );
};

export default DialogButton;

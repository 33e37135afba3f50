import { useRef, useState } from 'react';
import { errorText } from '../i18n/errorText';
import { runSave } from '../services/saving';
import { useOffline } from '../stores/connection';
import { askToConfirm, notify, notifyFailure } from '../stores/overlays';

// A change made by one button, such as delete or accept. `confirm` is the
// question to ask first, and `done` the notice to show after. `save` never throws.
export const useSave = (work, { confirm, done } = {}) => {
  const offline = useOffline();
  const [saving, setSaving] = useState(false);
  const running = useRef(false);

  const save = async (...args) => {
    if (running.current || (confirm && !(await askToConfirm(confirm)))) {
      return;
    }
    running.current = true;
    setSaving(true);
    try {
      await runSave(() => work(...args));
      if (done) {
        notify(done);
      }
    } catch (error) {
      notifyFailure(errorText(error));
    } finally {
      running.current = false;
      setSaving(false);
    }
  };

  return { save, saving, disabled: offline || saving };
};

import { create } from 'zustand';

export const useOverlays = create(() => ({
  question: null,
  notice: null,
  openSheets: 0,
}));

// Takes { title, message?, confirmLabel, cancelLabel?, destructive? } and tells whether the user agreed.
export const askToConfirm = wording =>
  new Promise(resolve => {
    useOverlays.getState().question?.answer(false);
    const answer = agreed => {
      useOverlays.setState({ question: null });
      resolve(agreed);
    };
    useOverlays.setState({ question: { ...wording, answer } });
  });

export const notify = message => useOverlays.setState({ notice: { message } });

export const notifyFailure = message =>
  useOverlays.setState({ notice: { message, failed: true } });

import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  /** The label of the button that goes ahead. */
  action: string;
  destructive?: boolean;
}

interface Feedback {
  toast?: { message: string; failed: boolean };
  /** The height of the focused screen's footer, which a toast must clear. */
  footerHeight?: number;
  question?: Question & { answer(goAhead: boolean): void };
}

export const useFeedback = create<Feedback>(() => ({}));

export const toast = (message: string) => useFeedback.setState({ toast: { message, failed: false } });
export const toastFailure = (message: string) => useFeedback.setState({ toast: { message, failed: true } });
export const hideToast = () => useFeedback.setState({ toast: undefined });

/** Returns a function that undoes it. */
export function reserveFooterHeight(footerHeight: number): () => void {
  useFeedback.setState({ footerHeight });
  return () => useFeedback.setState({ footerHeight: undefined });
}

export const couldNotSave = 'Could not save, try again';
export const reasonOf = (error: unknown) => (error instanceof Error ? error.message : undefined);
export const toastSaveFailure = (error: unknown) =>
  toastFailure([couldNotSave, reasonOf(error)].join('\n').trim());

export const cancelConfirmation = () => useFeedback.getState().question?.answer(false);

/** Resolves to whether the user chose to go ahead. */
export function confirm(question: Question): Promise<boolean> {
  cancelConfirmation();
  return new Promise((resolve) => {
    const answer = (goAhead: boolean) => {
      useFeedback.setState({ question: undefined });
      resolve(goAhead);
    };
    useFeedback.setState({ question: { ...question, answer } });
  });
}

export const confirmDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    action: 'Discard',
    destructive: true,
  });

import { FormikProvider, type FormikContextType } from 'formik';
import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Endpoint, Reply } from '@chalkline/domain/endpoint';
import { RevealErrorContext } from '@/contexts/scrolling';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { statusOf } from '@/services/api/http';
import { confirmDiscard, couldNotSave, reasonOf } from '@/services/feedback';
import { Banner } from '../ui/Banner';
import { Button, type ButtonProps } from '../ui/Button';
import { Screen, type ScreenProps } from '../ui/Screen';
import { Sheet } from '../ui/Sheet';
import { useForm, type FormController, type FormOptions } from './useForm';
import { useRevealFirstError } from './useRevealFirstError';

export const SubmitContext = createContext<(() => void) | undefined>(undefined);

/** Connects the fields inside it to `form`. FormScreen and FormSheet include it. */
export function Form({ form, submitDisabled, children }: PropsWithChildren<SubmitProps>) {
  const formik = form.formik as FormikContextType<object>;
  const revealError = useRevealFirstError(formik.submitCount, formik.isSubmitting);
  return (
    <FormikProvider value={formik}>
      <SubmitContext value={submitDisabled ? undefined : form.submit}>
        <RevealErrorContext value={revealError}>{children}</RevealErrorContext>
      </SubmitContext>
    </FormikProvider>
  );
}

export function SubmitError({ form, refusalMessage }: Pick<SubmitProps, 'form' | 'refusalMessage'>) {
  if (!form.submitError && !form.hasFieldErrors) return null;
  const status = statusOf(form.submitError) ?? 0;
  const message = refusalMessage && status >= 400 && status < 500 ? refusalMessage : couldNotSave;
  return (
    <View style={styles.fullWidth}>
      {form.submitError ? (
        <Banner tone="danger" message={message} detail={reasonOf(form.submitError)} />
      ) : (
        <Banner tone="danger" message="Check the fields marked in red" />
      )}
    </View>
  );
}

interface SubmitProps {
  form: FormController;
  submitLabel?: string;
  submitDisabled?: boolean;
  destructive?: boolean;
  /** Replaces "Could not save" for a 4xx reply, on a form that saves nothing. */
  refusalMessage?: string;
  /** Further buttons, shown before the submit button. */
  extraButtons?: ReactNode;
}

/** The submit button, below the error of the last attempt. */
export function SubmitControls({
  form,
  submitLabel = 'Save',
  submitDisabled,
  destructive,
  refusalMessage,
  extraButtons,
}: SubmitProps) {
  return (
    <>
      <SubmitError form={form} refusalMessage={refusalMessage} />
      {extraButtons}
      <Button
        variant={destructive ? 'danger' : 'primary'}
        label={submitLabel}
        loading={form.submitting}
        disabled={submitDisabled}
        onPress={form.submit}
      />
    </>
  );
}

export function FormScreen({
  title,
  headerActions,
  children,
  ...submitProps
}: PropsWithChildren<SubmitProps & Pick<ScreenProps, 'title' | 'headerActions'>>) {
  useLeaveGuard(submitProps.form.hasUnsavedChanges);
  return (
    <Screen narrow title={title} headerActions={headerActions} footer={<SubmitControls {...submitProps} />}>
      <Form {...submitProps}>{children}</Form>
    </Screen>
  );
}

export function FormSheet({
  title,
  onClose,
  children,
  ...submitProps
}: PropsWithChildren<SubmitProps & { title: string; onClose(): void }>) {
  async function confirmAndClose() {
    if (!submitProps.form.hasUnsavedChanges || (await confirmDiscard())) onClose();
  }
  return (
    <Sheet title={title} onClose={confirmAndClose} footer={<SubmitControls {...submitProps} />}>
      <Form {...submitProps}>{children}</Form>
    </Sheet>
  );
}

type EndpointSheetProps<E extends Endpoint, Values> = PropsWithChildren<
  FormOptions<E, Values, Reply<E>> & Omit<SubmitProps, 'form'> & { title: string; onClose(): void }
>;

/** A FormSheet that owns its form and closes on success, for fields that do not depend on each other. */
export function EndpointSheet<E extends Endpoint, Values extends object>(
  props: EndpointSheetProps<E, Values>,
) {
  const form = useForm<E, Values>({
    ...props,
    onSuccess(reply) {
      props.onClose();
      return props.onSuccess?.(reply);
    },
  });
  return <FormSheet {...props} form={form} />;
}

/** A button that mounts the sheet returned by `renderSheet` until that sheet calls `close`. Disabled offline by default. */
export function SheetButton({
  renderSheet,
  ...buttonProps
}: Omit<ButtonProps, 'onPress'> & { renderSheet(close: () => void): ReactNode }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button needsConnection {...buttonProps} onPress={() => setOpen(true)} />
      {open && renderSheet(() => setOpen(false))}
    </>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
});

import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import type { MarkSheet } from '@chalkline/domain/exams/marks';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow, IconButton } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { useWide } from '@/contexts/appearance';
import { useOnline } from '@/hooks/useOnline';
import { SheetStatus } from './SheetStatus';
import type { SheetError } from './useMarkSheetForm';

function useKeyboardVisible(): boolean {
  const [visible, setVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return visible;
}

interface EntryControlsProps {
  sheet: MarkSheet;
  error?: SheetError;
  onDismissError(): void;
  onMarkAbsent(): void;
  onNextCell(): void;
  onSaveDraft(): unknown;
  onSubmit(): unknown;
}

export function EntryControls(props: EntryControlsProps) {
  const { sheet, error, onDismissError, onMarkAbsent, onNextCell, onSaveDraft, onSubmit } = props;
  const online = useOnline();
  const wide = useWide();
  // With the keyboard open a small phone has room for only one row of controls.
  const keyboardVisible = useKeyboardVisible();
  const saveButtons = (
    <ButtonRow>
      <Button variant="secondary" label="Save draft" onPress={onSaveDraft} />
      <Button label="Submit" disabled={!online} onPress={onSubmit} />
    </ButtonRow>
  );
  return (
    <Stack grow gap={8}>
      {error && (
        <Banner
          tone="danger"
          message={error.message}
          detail={error.detail}
          action={<IconButton icon="close" label="Dismiss" onPress={onDismissError} />}
        />
      )}
      {!online && !keyboardVisible && <Banner tone="warning" message="Submitting needs a connection" />}
      <SheetStatus sheet={sheet}>
        <Button compact variant="secondary" label="Absent" onPress={onMarkAbsent} />
        {wide ? (
          saveButtons
        ) : (
          <IconButton variant="secondary" icon="return-down-back" label="Next cell" onPress={onNextCell} />
        )}
        {keyboardVisible && <Button compact label="Done" onPress={() => Keyboard.dismiss()} />}
      </SheetStatus>
      {!wide && !keyboardVisible && saveButtons}
    </Stack>
  );
}

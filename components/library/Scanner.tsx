import { use, useEffect, useRef, useState, type RefObject } from 'react';
import { ActivityIndicator, Linking, Platform, type TextInput } from 'react-native';
import { ScreenContext } from '@/contexts/screen';
import { Banner } from '../ui/Banner';
import { Button, IconButton } from '../ui/Button';
import { Input } from '../ui/Input';
import { Stack } from '../ui/Layout';
import { useCamera } from './useCamera';

const isBrowser = Platform.OS === 'web';

/** A USB scanner types into whatever has the focus, so a key pressed outside any field moves it to the input. */
function useKeyboardCapture(inputRef: RefObject<TextInput | null>, enabled: boolean): void {
  useEffect(() => {
    if (!isBrowser || !enabled) return undefined;
    function handleKeyDown({ key, ctrlKey, metaKey, target }: KeyboardEvent) {
      const isCharacter = /^\S$/.test(key) && !ctrlKey && !metaKey;
      const isHandledElsewhere =
        target instanceof Element && target.closest('input, textarea, select, [aria-modal]');
      if (isCharacter && !isHandledElsewhere) inputRef.current?.focus();
    }
    document.addEventListener('keydown', handleKeyDown, true);
    return () => document.removeEventListener('keydown', handleKeyDown, true);
  }, [inputRef, enabled]);
}

interface ScannerProps {
  label: string;
  hint?: string;
  busy: boolean;
  disabled?: boolean;
  onScan(code: string): void;
}

/** Takes one code after another from the camera, a USB scanner or the keyboard. */
export function Scanner({ label, hint, busy, disabled = false, onScan }: ScannerProps) {
  const active = use(ScreenContext).focused && !disabled;
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const { camera, toggleCamera, handleCameraError } = useCamera(!isBrowser);
  const isCameraUnavailable = camera.status === 'denied' || camera.status === 'failed';
  useKeyboardCapture(inputRef, active);
  useEffect(() => {
    if (isCameraUnavailable) inputRef.current?.focus();
  }, [isCameraUnavailable]);

  function submitCode(code: string) {
    setText('');
    if (code.trim()) onScan(code.trim());
  }

  return (
    <Stack>
      {camera.status === 'on' && active && <camera.View onScan={onScan} onError={handleCameraError} />}
      {isCameraUnavailable && (
        <Banner
          tone="neutral"
          icon="videocam-off"
          message={camera.status === 'denied' ? 'No access to the camera' : 'The camera could not start'}
          detail="Type the barcode, or use a USB scanner."
          action={
            !isBrowser &&
            camera.status === 'denied' && (
              <Button compact variant="text" label="Settings" onPress={() => Linking.openSettings()} />
            )
          }
        />
      )}
      <Input
        ref={inputRef}
        label={label}
        hint={hint}
        icon="barcode-outline"
        placeholder="Scan or type"
        autoFocus={isBrowser}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="go"
        // react-native-web does not support `submitBehavior`.
        blurOnSubmit={false}
        readOnly={disabled}
        value={text}
        onChangeText={setText}
        onSubmitEditing={disabled ? undefined : ({ nativeEvent }) => submitCode(nativeEvent.text)}
        trailing={
          <>
            {busy && <ActivityIndicator aria-label="Working on a scan" />}
            {text ? (
              <IconButton
                icon="arrow-forward"
                label="Enter"
                disabled={disabled}
                onPress={() => submitCode(text)}
              />
            ) : (
              <IconButton
                icon={camera.status === 'on' ? 'videocam-off-outline' : 'camera-outline'}
                label={camera.status === 'on' ? 'Turn the camera off' : 'Scan with the camera'}
                disabled={disabled}
                onPress={toggleCamera}
              />
            )}
          </>
        }
      />
    </Stack>
  );
}

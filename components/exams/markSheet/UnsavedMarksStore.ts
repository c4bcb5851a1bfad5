import AsyncStorage from '@react-native-async-storage/async-storage';
import debounce from 'lodash.debounce';
import { isEdited, type Cells } from './cells';

const writeDelayMs = 300;
const maxWriteDelayMs = 1000;

/** One user's unsaved cells of one exam, kept on the device. A later release must still read the stored shape. */
export class UnsavedMarksStore {
  private readonly storageKey: string;
  private isRead = false;

  constructor(userId: string, examId: string) {
    this.storageKey = `marks:1:${userId}:${examId}`;
  }

  async readCells(): Promise<Cells | undefined> {
    const json = await AsyncStorage.getItem(this.storageKey);
    this.isRead = true;
    return json ? (JSON.parse(json) as Cells) : undefined;
  }

  /** Debounced, so that a keystroke does not wait for storage. */
  readonly scheduleWrite = debounce((cells: Cells) => this.writeCells(cells), writeDelayMs, {
    maxWait: maxWriteDelayMs,
  });

  flushWrite(): void {
    this.scheduleWrite.flush();
  }

  clearCells(): void {
    this.scheduleWrite.cancel();
    this.writeCells({});
  }

  private writeCells(cells: Cells): void {
    // Until the stored cells are in the form, a write would erase them.
    if (!this.isRead) return;
    const editedEntries = Object.entries(cells).filter(([, cell]) => isEdited(cell));
    const write =
      editedEntries.length > 0
        ? AsyncStorage.setItem(this.storageKey, JSON.stringify(Object.fromEntries(editedEntries)))
        : AsyncStorage.removeItem(this.storageKey);
    // A full device loses only this copy: the form still holds the marks.
    write.catch(() => undefined);
  }
}

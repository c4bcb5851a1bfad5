export type EntryDirection = 'down' | 'across';

type FocusListener = (rowIndex: number, columnIndex: number) => void;

interface Focusable {
  focus(): void;
  blur(): void;
}

/** Moves the focus between cells. It is kept outside React state, so a move renders nothing. */
export class CellFocus {
  private readonly inputs = new Map<string, Focusable>();
  private keysByRow: string[][] = [];
  private direction: EntryDirection = 'down';
  private activeKey?: string;
  private focusListener?: FocusListener;

  setLayout(keysByRow: string[][], direction: EntryDirection): void {
    this.keysByRow = keysByRow;
    this.direction = direction;
  }

  setFocusListener(listener: FocusListener): void {
    this.focusListener = listener;
  }

  registerInput(key: string, input: Focusable | null): void {
    if (input) this.inputs.set(key, input);
    else this.inputs.delete(key);
  }

  /** The cell that was focused last. It outlives a blur, because pressing a button blurs the input in a browser. */
  getActiveKey(): string | undefined {
    return this.activeKey;
  }

  setActiveKey(key: string): void {
    this.activeKey = key;
    const rowIndex = this.keysByRow.findIndex((keys) => keys.includes(key));
    this.focusListener?.(rowIndex, this.keysByRow[rowIndex]?.indexOf(key) ?? 0);
  }

  focusCell(key: string): void {
    this.inputs.get(key)?.focus();
  }

  /** Returns false when there is no cell at `offset`. A column's last cell is followed by the next one's first. */
  moveFocus(offset: -1 | 1, direction = this.direction): boolean {
    const { keysByRow } = this;
    const orderedKeys =
      direction === 'across'
        ? keysByRow.flat()
        : (keysByRow[0] ?? []).flatMap((_, columnIndex) => keysByRow.map((keys) => keys[columnIndex]));
    const nextKey = orderedKeys[orderedKeys.indexOf(this.activeKey ?? '') + offset];
    if (nextKey) this.focusCell(nextKey);
    return nextKey !== undefined;
  }

  /** After the last cell it closes the keyboard. */
  advanceFocus(): void {
    if (!this.moveFocus(1) && this.activeKey) this.inputs.get(this.activeKey)?.blur();
  }
}

export type EntryDirection = 'down' | 'across';

type FocusListener = (rowIndex: number, columnIndex: number) => void;

interface Focusable {
  focus(): void;
  blur(): void;
}

/** Moves the focus between cells. Its identity is stable, so cells need not render again to use it. */
export class CellFocus {
  private readonly inputs = new Map<string, Focusable>();
  private keysByRow: string[][] = [];
  private direction: EntryDirection = 'down';
  private activeKey?: string;
  /** A cell that takes the focus as soon as its row mounts. */
  private pendingKey?: string;
  private focusListener?: FocusListener;

  setLayout(keysByRow: string[][], direction: EntryDirection): void {
    this.keysByRow = keysByRow;
    this.direction = direction;
  }

  setFocusListener(listener: FocusListener): void {
    this.focusListener = listener;
  }

  /** Returns the function that unregisters the input. */
  registerInput(key: string, input: Focusable): () => void {
    this.inputs.set(key, input);
    if (key === this.pendingKey) this.focusCell(key);
    return () => this.inputs.delete(key);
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
    const input = this.inputs.get(key);
    this.pendingKey = input ? undefined : key;
    this.setActiveKey(key);
    input?.focus();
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

import {
  createContext,
  startTransition,
  use,
  useEffect,
  useRef,
  type Dispatch,
  type RefObject,
  type SetStateAction,
} from 'react';
import type { SheetContent, ValueFormat } from '@chalkline/domain/exports/workbook';
import { ScreenContext } from '@/contexts/screen';

export interface ExportColumn<Item> {
  title: string;
  /** The raw value: minor units for `money`, YYYY-MM-DD for `date`, 0 to 100 for `percent`. */
  getValue(item: Item): string | number | null | undefined;
  format?: ValueFormat;
}

/** Holds the latest function that loads one sheet. */
export type ExportSource = RefObject<() => Promise<SheetContent>>;

/** Screen provides this, and exports its sources as one workbook. */
export const ExportSourcesContext = createContext<Dispatch<SetStateAction<ExportSource[]>> | null>(null);
/** The title of the enclosing Section. */
export const SheetNameContext = createContext<string | null>(null);

interface ExportOptions<Item> {
  /** Defaults to the title of the Section, or else of the screen. */
  name?: string;
  /** Without columns or items, nothing is exported. */
  columns: ExportColumn<Item>[] | undefined;
  items: Item[] | undefined;
  /** For a list of which `items` is only the first pages. */
  loadAll?(): Promise<Item[]>;
}

/** Adds a sheet to the screen's export. Call it in a component that is rendered inside the Screen. */
export function useExportSheet<Item>({ name, columns = [], items = [], loadAll }: ExportOptions<Item>): void {
  const setSources = use(ExportSourcesContext);
  const sectionTitle = use(SheetNameContext);
  const screenTitle = use(ScreenContext).title;
  const enabled = columns.length > 0 && items.length > 0;

  async function loadSheet(): Promise<SheetContent> {
    const allItems = loadAll ? await loadAll() : items;
    const rows = allItems.map((item) => columns.map((column) => column.getValue(item)));
    return { name: name ?? sectionTitle ?? screenTitle, columns, rows };
  }

  const sourceRef = useRef(loadSheet);
  useEffect(() => {
    sourceRef.current = loadSheet;
  });
  useEffect(() => {
    if (!enabled || !setSources) return undefined;
    // A transition, so that the header's Export button does not delay the screen's first paint.
    startTransition(() => setSources((sources) => [...sources, sourceRef]));
    return () => setSources((sources) => sources.filter((source) => source !== sourceRef));
  }, [enabled, setSources]);
}

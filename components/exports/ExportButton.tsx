import { useClock, useProfile } from '@/hooks/useProfile';
import { exportWorkbook } from '@/services/exports/exportWorkbook';
import { IconButton } from '../ui/Button';
import type { ExportSource } from './exportSources';

export function ExportButton({ title, sources }: { title: string; sources: ExportSource[] }) {
  const { institution } = useProfile();
  const { today } = useClock();

  async function exportSheets() {
    const sheets = await Promise.all(sources.map((source) => source.current()));
    await exportWorkbook(`${title} ${today}`, sheets, institution?.currency);
  }

  return <IconButton icon="download-outline" label="Export to Excel" onPress={exportSheets} />;
}

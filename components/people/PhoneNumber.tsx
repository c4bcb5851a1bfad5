import { usePhoneFormatter } from '@/hooks/usePhoneFormatter';
import { DetailRow } from '../ui/Details';
import type { Column } from '../ui/Table';
import { Text } from '../ui/Text';

type Phone = string | null | undefined;

export function PhoneRow({ label, value }: { label: string; value: Phone }) {
  const formatPhone = usePhoneFormatter();
  return <DetailRow label={label} value={formatPhone(value)} />;
}

function PhoneCell({ value }: { value: Phone }) {
  const formatPhone = usePhoneFormatter();
  return <Text>{formatPhone(value) || '–'}</Text>;
}

/** Spaces the number on screen. An export keeps it unspaced. */
export function createPhoneColumn<Item>(column: Column<Item>): Column<Item> {
  return { ...column, renderCell: (item) => <PhoneCell value={column.getValue(item)?.toString()} /> };
}

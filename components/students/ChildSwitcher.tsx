import { useProfile } from '@/hooks/useProfile';
import { chooseChild } from '@/services/session';
import { Chips } from '../ui/Choices';

/** Renders nothing unless the user is a parent of several children. */
export function ChildSwitcher({ onGradient }: { onGradient?: boolean }) {
  const { students, student } = useProfile();
  if (students.length < 2) return null;
  const options = students.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Chips inverse={onGradient} label="Child" options={options} value={student?.id} onChange={chooseChild} />
  );
}

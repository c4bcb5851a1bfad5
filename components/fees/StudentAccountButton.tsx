import { useNav } from '@/hooks/useNav';
import { Button } from '../ui/Button';

export function StudentAccountButton({ studentId }: { studentId: string }) {
  const nav = useNav();
  return (
    <Button
      variant="secondary"
      label="Student's account"
      onPress={() => nav.go('FeeCounter', { studentId })}
    />
  );
}

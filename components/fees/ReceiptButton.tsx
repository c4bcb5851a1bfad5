import { getReceipt } from '@chalkline/domain/fees/payments';
import { useInstitution, useProfile } from '@/hooks/useProfile';
import { request } from '@/services/api/client';
import { Button, type ButtonProps } from '../ui/Button';
import { printReceipt } from './printReceipt';

/** Reads the receipt when pressed, so that a reversal since the screen loaded is stamped on it. */
export function ReceiptButton({ paymentId, ...buttonProps }: { paymentId: string } & Partial<ButtonProps>) {
  const institution = useInstitution();
  const { family } = useProfile();
  return (
    <Button
      label={family ? 'Download receipt' : 'Print receipt'}
      icon={family ? 'download' : 'print'}
      {...buttonProps}
      needsConnection
      onPress={async () => printReceipt(institution, await request(getReceipt, { id: paymentId }))}
    />
  );
}

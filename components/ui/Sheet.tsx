import { Dialog, type DialogProps } from './Dialog';
import { FeedbackHost } from './FeedbackHost';

/** Open while mounted. It hosts toasts and confirmations itself, because iOS presents one modal per parent. */
export function Sheet(props: DialogProps) {
  return <Dialog {...props} overlay={<FeedbackHost />} />;
}

import { use } from 'react';
import { ScreenContext } from '@/contexts/screen';
import { Dialog, type DialogProps } from './Dialog';
import { FeedbackHost } from './FeedbackHost';

/** Open while mounted. It hosts toasts and confirmations itself, because iOS presents one modal per parent. */
export function Sheet(props: DialogProps) {
  // A modal would also cover the screen that a push or a link opens. The caller keeps the form's state.
  if (!use(ScreenContext).focused) return null;
  return <Dialog {...props} overlay={<FeedbackHost inSheet />} />;
}

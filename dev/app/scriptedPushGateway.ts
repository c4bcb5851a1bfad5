import type { PushGateway, PushHandler, PushNotification } from '@/services/push/gateway';

function createEmitter() {
  const handlers = new Set<PushHandler>();
  return {
    subscribe(handler: PushHandler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    emit: (notification: PushNotification) => handlers.forEach((handler) => handler(notification)),
  };
}

/** A PushGateway that emits the notifications it is told to. A null `token` stands for denied permission. */
export function createScriptedPushGateway(token: string | null) {
  const received = createEmitter();
  const opened = createEmitter();
  const gateway: PushGateway = {
    register: async () => token,
    onReceive: received.subscribe,
    onOpen: opened.subscribe,
  };
  return { ...gateway, emitReceive: received.emit, emitOpen: opened.emit };
}

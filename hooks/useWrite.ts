import { useRef } from 'react';
import type { Endpoint, Input, Reply } from '@chalkline/domain/endpoint';
import { request } from '@/services/api/client';
import { ApiError, statusOf } from '@/services/api/http';
import { reloadReads } from '@/services/api/queries';
import { newKey } from '@/utils/keys';

/**
 * Runs a change under one Idempotency-Key until it succeeds, so that trying again after a lost
 * reply changes nothing twice. Afterwards the screens reload.
 */
export function useChange() {
  const key = useRef<string>(undefined);
  return <Result>(change: (key: string) => Promise<Result>): Promise<Result> => {
    key.current = key.current ?? newKey();
    return change(key.current).then(
      (result) => {
        key.current = undefined;
        // After the caller has had its turn: it may be leaving a screen whose record is now gone.
        setTimeout(reloadReads);
        return result;
      },
      (error: unknown) => {
        if (error instanceof ApiError && error.code === 'key_reused') key.current = undefined;
        if (statusOf(error) === 409) void reloadReads();
        throw error;
      },
    );
  };
}

export function useWrite<E extends Endpoint>(endpoint: E): (input: Input<E>) => Promise<Reply<E>> {
  const change = useChange();
  return (input) => change((key) => request(endpoint, input, { key }));
}

import type { InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Page } from '@chalkline/domain/endpoint';
import { getModule, listModules, type TrainingModule } from '@chalkline/domain/training/modules';
import { useRead, type Read } from '@/hooks/useRead';
import { isRefusal } from '@/services/api/http';
import { queryClient } from '@/services/api/queries';

const findListedModule = (id: string) =>
  queryClient
    .getQueriesData<InfiniteData<Page<TrainingModule>>>({ queryKey: [listModules.path, 'paged'] })
    .flatMap(([, data]) => data?.pages.flatMap(({ items }) => items) ?? [])
    .find((trainingModule) => trainingModule.id === id);

/** Falls back to a loaded list's copy, so a module opens at once, and offline even if it was never opened. */
export function useModule(id: string): Read<TrainingModule> {
  const read = useRead(getModule, { id });
  const listedModule = read.data || isRefusal(read.error) ? undefined : findListedModule(id);
  // ConnectionBanner reports saved data only when the screen's own query holds it.
  useEffect(() => {
    if (!listedModule) return;
    const queryKey = [getModule.path, 'one', { id }];
    queryClient.setQueryData(queryKey, (data) => (data ? undefined : listedModule), { updatedAt: 0 });
  }, [id, listedModule]);
  return listedModule ? { ...read, data: listedModule } : read;
}

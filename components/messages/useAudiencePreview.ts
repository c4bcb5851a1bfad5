import { previewAudience } from '@chalkline/domain/messages/audience';
import { useRead } from '@/hooks/useRead';

export function useAudiencePreview(audience: string[]) {
  const hasEntries = audience.length > 0;
  const { data, error } = useRead(previewAudience, hasEntries && { audience }, { keepPrevious: true });
  return { preview: hasEntries ? data : undefined, error };
}

import type { PropsWithChildren } from 'react';
import type { Book } from '@chalkline/domain/library/books';
import { topics } from '@/constants/topics';
import { useMoney } from '@/hooks/useProfile';
import { DetailRow, SummaryCard } from '../ui/Details';
import { getAvailabilityBadge } from './badges';

export function BookSummary({ book, children }: PropsWithChildren<{ book: Book }>) {
  const formatAmount = useMoney();
  return (
    <SummaryCard
      title={book.title}
      subtitle={book.author}
      topic={topics.library}
      badge={getAvailabilityBadge(book)}
    >
      <DetailRow label="ISBN" value={book.isbn} />
      {book.value !== null && <DetailRow label="Listed value" value={formatAmount(book.value)} />}
      {children}
    </SummaryCard>
  );
}

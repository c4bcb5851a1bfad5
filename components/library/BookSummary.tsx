import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { Book } from '@chalkline/domain/library/books';
import { topics } from '@/constants/topics';
import { useMoney } from '@/hooks/useProfile';
import { DetailRow, SummaryCard } from '../ui/Details';
import { Stack } from '../ui/Layout';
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
      {(book.isbn !== null || book.value !== null) && (
        <Stack style={styles.facts}>
          <DetailRow label="ISBN" value={book.isbn} />
          {book.value !== null && <DetailRow label="Listed value" value={formatAmount(book.value)} />}
        </Stack>
      )}
      {children}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  // Keeps a value near its label on a wide screen.
  facts: { maxWidth: 400 },
});

import { getBook, updateBook } from '@chalkline/domain/library/books';
import { BorrowerBookView } from '@/components/library/BorrowerBookView';
import { LibrarianBookView } from '@/components/library/LibrarianBookView';
import { LoadedScreen } from '@/components/ui/Screen';
import { useProfile } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';

export default function BookScreen({ id }: { id: string }) {
  const read = useRead(getBook, { id });
  const BookView = useProfile().can(updateBook) ? LibrarianBookView : BorrowerBookView;
  return <LoadedScreen read={read}>{(book) => <BookView book={book} />}</LoadedScreen>;
}

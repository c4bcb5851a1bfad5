import { createBook, listBooks, updateBook, type Book } from '@chalkline/domain/library/books';
import { toIsbn13 } from '@chalkline/domain/library/isbn';
import { useRead } from '@/hooks/useRead';
import { MoneyField, TextField, useFormField } from '../form/fields';
import { EndpointSheet } from '../form/Form';
import { Banner } from '../ui/Banner';

const minIsbnLength = 10;

function IsbnWarning({ bookId }: { bookId?: string }) {
  const typedIsbn = useFormField<string>('isbn').value ?? '';
  const isbn13 = toIsbn13(typedIsbn);
  const duplicate = useRead(listBooks, isbn13 ? { q: isbn13, limit: 2 } : false).data?.items.find(
    ({ id }) => id !== bookId,
  );
  if (duplicate) {
    return (
      <Banner
        tone="warning"
        message={`“${duplicate.title}” already has this ISBN`}
        detail="For another copy, open that book and add it there."
      />
    );
  }
  if (isbn13 || typedIsbn.trim().length < minIsbnLength) return null;
  return (
    <Banner
      tone="neutral"
      message="This is not a valid ISBN"
      detail="Check the digits. If the book shows it so, save it as it is."
    />
  );
}

interface BookSheetProps {
  book?: Book;
  onSuccess?(book: Book): void;
  onClose(): void;
}

export function BookSheet({ book, onSuccess, onClose }: BookSheetProps) {
  return (
    <EndpointSheet
      title={book ? 'Edit book' : 'New book'}
      endpoint={book ? updateBook : createBook}
      initialValues={{ title: '', author: '', isbn: '', value: null, ...book, copies: undefined }}
      successMessage="Book saved"
      onSuccess={onSuccess}
      onClose={onClose}
    >
      <TextField name="title" label="Title" autoFocus={!book} />
      <TextField name="author" label="Author" optional autoCapitalize="words" />
      <TextField name="isbn" label="ISBN" optional autoCapitalize="characters" autoCorrect={false} />
      <IsbnWarning bookId={book?.id} />
      <MoneyField name="value" label="Listed value" optional hint="A late fine never goes above this." />
    </EndpointSheet>
  );
}

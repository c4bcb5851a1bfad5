import { useState } from 'react';
import { createCopy, generateCopies, type Book } from '@chalkline/domain/library/books';
import { counted } from '@chalkline/domain/words';
import { useNav } from '@/hooks/useNav';
import { useWrite } from '@/hooks/useWrite';
import { NumberField } from '../form/fields';
import { EndpointSheet } from '../form/Form';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { EarlierScans, LatestScan } from './ScanLog';
import { Scanner } from './Scanner';
import { toFailure, useScanLog, type ScanOutcome } from './useScanLog';

interface AddCopiesSheetProps {
  book: Book;
  onClose(): void;
}

function GenerateCopiesSheet({ book, onClose }: AddCopiesSheetProps) {
  const nav = useNav();
  const [initialCount] = useState(book.copies.length);
  return (
    <EndpointSheet
      title="Make barcodes"
      submitLabel="Add copies"
      endpoint={generateCopies}
      initialValues={{ id: book.id, count: 1 }}
      successMessage="Copies added"
      onSuccess={({ copies }) =>
        nav.go('Labels', { bookId: book.id, newest: String(copies.length - initialCount) })
      }
      onClose={onClose}
    >
      <NumberField
        name="count"
        label="Number of copies"
        hint="Each gets a new barcode. You print their labels next."
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
      />
    </EndpointSheet>
  );
}

export function AddCopiesSheet({ book, onClose }: AddCopiesSheetProps) {
  const sendCopy = useWrite(createCopy);
  const { enqueue, busy, latestEntry, earlierEntries } = useScanLog();
  const [generating, setGenerating] = useState(false);

  function addCopy(barcode: string): Promise<ScanOutcome> {
    return sendCopy({ id: book.id, barcode }).then(
      ({ copyCount }) => ({
        tone: 'success',
        message: `Added ${barcode}`,
        detail: `${counted(copyCount, 'copy', 'copies')} in all`,
      }),
      (error: unknown) => toFailure(`Not added: ${barcode}`, error),
    );
  }

  if (generating) return <GenerateCopiesSheet book={book} onClose={onClose} />;
  return (
    <Sheet
      title="Add copies"
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            label="Make barcodes"
            needsConnection
            onPress={() => setGenerating(true)}
          />
          <Button label="Done" onPress={onClose} />
        </>
      }
    >
      <Scanner
        label="Barcode"
        hint="One copy after another. For copies with no label, choose Make barcodes."
        busy={busy}
        onScan={(barcode) => enqueue(() => addCopy(barcode))}
      />
      {latestEntry && <LatestScan entry={latestEntry} />}
      <EarlierScans entries={earlierEntries} />
    </Sheet>
  );
}

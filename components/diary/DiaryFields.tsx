import { DateField, TextField } from '../form/fields';
import { FileField } from '../form/FileField';

export function DiaryFields({ autoFocus }: { autoFocus?: boolean }) {
  return (
    <>
      <TextField name="title" label="Title" autoFocus={autoFocus} />
      <TextField name="body" label="Details" multiline optional />
      <DateField name="dueDate" label="Due date" optional />
      <FileField name="attachmentUrl" label="Attachment" optional />
      <DateField name="date" label="Date" />
    </>
  );
}

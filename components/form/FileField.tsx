import { Platform } from 'react-native';
import { fileNameOf, uploadFile } from '@chalkline/domain/files';
import { pickDocument, pickPhoto, takePhoto, type PickedFile } from '@/services/files/pick';
import { attachmentTopic } from '../files/Attachments';
import { ImagePreview } from '../files/ImagePreview';
import { Button, IconButton } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Labeled, type LabelProps } from '../ui/Input';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { useFormField, type FieldProps } from './fields';

/** The URL of an uploaded file, or a local file that the form uploads on submit. */
export type FileValue = string | PickedFile;

const maxFileBytes = uploadFile.uploadMegabytes * 1024 * 1024;
const getFileName = (file: FileValue) => (typeof file === 'string' ? fileNameOf(file) : file.name);

/** Holds several files when the field's value is an array, otherwise one or null. */
export function FileField({
  name,
  imagesOnly,
  ...labelProps
}: FieldProps<LabelProps> & { imagesOnly?: boolean }) {
  const { value, error, setValue } = useFormField<FileValue | FileValue[]>(name);
  const multiple = Array.isArray(value);
  const files = [value ?? []].flat();

  async function addFile(pickFile: () => Promise<PickedFile | undefined>) {
    const file = await pickFile();
    if (!file) return;
    if (file.size > maxFileBytes) throw new Error(`A file may be at most ${uploadFile.uploadMegabytes} MB.`);
    setValue(multiple ? [...files, file] : file);
  }

  const removeFile = (file: FileValue) => setValue(multiple ? files.filter((item) => item !== file) : null);

  return (
    <Labeled {...labelProps} error={error}>
      {imagesOnly && files.map((file, index) => <ImagePreview key={index} file={file} />)}
      {files.length > 0 && (
        <RowGroup>
          {files.map((file, index) => (
            <ListRow
              key={index}
              topic={attachmentTopic}
              title={getFileName(file)}
              trailing={
                <IconButton
                  icon="close"
                  label={`Remove ${getFileName(file)}`}
                  onPress={() => removeFile(file)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      {(multiple || files.length === 0) && (
        <Row wrap>
          {!imagesOnly && (
            <Button
              compact
              variant="secondary"
              icon="attach"
              label="File"
              accessibilityLabel="Attach a file"
              onPress={() => addFile(pickDocument)}
            />
          )}
          <Button
            compact
            variant="secondary"
            icon="image-outline"
            label="Photo"
            accessibilityLabel="Attach a photo"
            onPress={() => addFile(pickPhoto)}
          />
          {Platform.OS !== 'web' && (
            <Button
              compact
              variant="secondary"
              icon="camera-outline"
              label="Camera"
              onPress={() => addFile(takePhoto)}
            />
          )}
        </Row>
      )}
    </Labeled>
  );
}

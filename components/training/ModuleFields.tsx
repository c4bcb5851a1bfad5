import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DateField, TextField, useFormField } from '../form/fields';
import { FileField } from '../form/FileField';
import { Card } from '../ui/Card';
import { Segments } from '../ui/Choices';
import { Text } from '../ui/Text';
import { MarkdownText } from './MarkdownText';

const previewOptions = [
  { value: false, label: 'Write' },
  { value: true, label: 'Preview' },
];

export function ModuleFields() {
  const [previewRequested, setPreviewRequested] = useState(false);
  const { value: bodyMd, error } = useFormField<string>('bodyMd');
  const previewing = previewRequested && !error;
  return (
    <>
      <TextField name="title" label="Title" />
      <Segments
        label="Text view"
        options={previewOptions}
        value={previewing}
        onChange={setPreviewRequested}
      />
      {previewing ? (
        <Card>
          {bodyMd?.trim() ? <MarkdownText source={bodyMd} /> : <Text muted>Nothing to preview yet</Text>}
        </Card>
      ) : (
        <TextField
          name="bodyMd"
          label="Text"
          optional
          hint="Markdown: # Heading, **bold**, - list item, [link](https://…)"
          multiline
          style={styles.editor}
        />
      )}
      <DateField name="dueDate" label="Due date" optional />
      <FileField name="files" label="Files" optional />
    </>
  );
}

const styles = StyleSheet.create({
  editor: { minHeight: 200 },
});

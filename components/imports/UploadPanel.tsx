import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createImport, importLimits, type ImportTarget } from '@chalkline/domain/imports/imports';
import { kindDefinitions } from '@chalkline/domain/imports/kinds';
import { radius, tint } from '@/constants/theme';
import { topics } from '@/constants/topics';
import { themedStyles } from '@/contexts/appearance';
import { useNav } from '@/hooks/useNav';
import { request } from '@/services/api/client';
import { reasonOf } from '@/services/feedback';
import { pickDocument, type PickedFile } from '@/services/files/pick';
import { downloadTemplate } from '@/services/imports/files';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { SummaryCard } from '../ui/Details';
import { IconCircle } from '../ui/Icon';
import { LoadingState } from '../ui/States';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { kindDescriptions, kindTopics } from './presentation';
import { useFileDrop } from './useFileDrop';

const { fileMegabytes, rowCount } = importLimits;

/** The template button and the file area. `children` complete the choice of `target`. */
export function UploadPanel({ target, children }: PropsWithChildren<{ target: ImportTarget }>) {
  const styles = useStyles();
  const nav = useNav();
  const [uploading, setUploading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { kind, examId } = target;
  const incomplete = kind === 'marks' && !examId;
  const showError = (error: unknown) => setErrorMessage(reasonOf(error));

  function uploadFile(file: PickedFile | undefined) {
    if (!file || uploading || incomplete) return;
    if (file.size > fileMegabytes * 1024 * 1024)
      return setErrorMessage(`A file may be at most ${fileMegabytes} MB.`);
    setErrorMessage(undefined);
    setUploading(true);
    void request(createImport, target, { file, key: file.key })
      .then(({ id }) => nav.go('Import', { id }), showError)
      .finally(() => setUploading(false));
  }

  const { targetRef, dragging } = useFileDrop(uploadFile);
  return (
    <>
      <SummaryCard
        topic={kindTopics[kind]}
        title={kindDefinitions[kind].title}
        subtitle={kindDescriptions[kind]}
      >
        {children}
        <Button
          variant="secondary"
          icon="download-outline"
          label="Download template"
          disabled={incomplete}
          onPress={() => downloadTemplate(target)}
        />
      </SummaryCard>
      {errorMessage ? (
        <Banner tone="danger" message="Could not upload the file" detail={errorMessage} />
      ) : null}
      <View ref={targetRef}>
        <Touchable
          label="Choose a file"
          disabled={incomplete || uploading}
          onPress={() => void pickDocument().then(uploadFile, showError)}
          style={[styles.fileArea, dragging && styles.dragging]}
        >
          {uploading ? (
            <LoadingState caption="Uploading…" />
          ) : (
            <>
              <IconCircle {...topics.imports} size={56} />
              <Text variant="large" weight="semibold" tone="primary">
                {incomplete ? 'Choose the exam first' : 'Choose a file'}
              </Text>
              <Text muted align="center">
                Your own spreadsheet or the template. You see a preview before anything is stored.
              </Text>
              <Text variant="caption" muted align="center">
                {`xlsx or CSV, up to ${fileMegabytes} MB and ${rowCount.toLocaleString('en')} rows`}
              </Text>
            </>
          )}
        </Touchable>
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  fileArea: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 200,
    padding: 20,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radius.card,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  dragging: { borderColor: colors.fill.primary, backgroundColor: tint(colors.fill.primary) },
}));

import { fileNameOf } from '@chalkline/domain/files';
import type { Topic } from '@/constants/topics';
import { download } from '@/services/api/client';
import { openFile } from '@/services/files/device';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';

export const attachmentTopic: Topic = { icon: 'document-attach', tone: 'neutral' };

const openAttachment = async (url: string) => openFile(fileNameOf(url), await download(url));

/** Adds a zero-width space after each underscore, so that a long name can wrap there. */
const addBreakPoints = (fileName: string) => fileName.replaceAll('_', '_\u200b');

export function Attachments({ urls }: { urls: string[] }) {
  if (urls.length === 0) return null;
  return (
    <Row wrap>
      {urls.map((url) => (
        <Button
          key={url}
          compact
          variant="secondary"
          icon="download-outline"
          label={addBreakPoints(fileNameOf(url))}
          accessibilityLabel={fileNameOf(url)}
          onPress={() => openAttachment(url)}
        />
      ))}
    </Row>
  );
}

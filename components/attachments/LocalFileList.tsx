import { useSession } from '@/context/SessionContext';
import type { LocalFile } from '@/services/attachments/types';

import { AttachmentLayout } from './AttachmentLayout';
import { FileCard } from './FileCard';
import { LocalImage } from './LocalImage';
import { ThumbnailFrame } from './ThumbnailFrame';
import { type ProgressByFileId, UploadProgress } from './UploadProgress';

interface LocalFileListProps {
  files: LocalFile[];
  progressByFileId?: ProgressByFileId;
}

/** The files of an unsent message, in the layout that they will have once it is sent. */
export function LocalFileList({ files, progressByFileId }: LocalFileListProps) {
  const { attachments } = useSession();
  return (
    <AttachmentLayout
      items={files}
      renderImage={(file, isTile) => (
        <ThumbnailFrame image={file} isTile={isTile}>
          <LocalImage uri={attachments.getLocalUri(file)} recyclingKey={file.id} />
          <UploadProgress file={file} progressByFileId={progressByFileId} />
        </ThumbnailFrame>
      )}
      renderFile={(file) => (
        <FileCard
          file={file}
          trailing={<UploadProgress file={file} progressByFileId={progressByFileId} />}
        />
      )}
    />
  );
}

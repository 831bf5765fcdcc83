import { useState } from 'react';

import { useSession } from '@/context/SessionContext';
import type { Attachment, LocalFile } from '@/services/attachments/types';

/** Uploads the files of a form. A retry skips those that an earlier attempt has uploaded. */
export function useUploadFiles() {
  const { attachments } = useSession();
  const [uploadsByFileId] = useState(() => new Map<string, Attachment>());
  const [progressByFileId, setProgressByFileId] = useState<Record<string, number>>({});

  function uploadFile(file: LocalFile): Promise<Attachment> {
    return attachments.uploadFile(file, {
      onProgress: (fraction) =>
        setProgressByFileId((current) => ({ ...current, [file.id]: fraction })),
    });
  }

  /** Resolves to the attachment IDs, in the order of `files`. */
  async function uploadFiles(files: LocalFile[]): Promise<string[]> {
    const attachmentIds = [];
    for (const file of files) {
      const upload = uploadsByFileId.get(file.id) ?? (await uploadFile(file));
      uploadsByFileId.set(file.id, upload);
      attachmentIds.push(upload.id);
    }
    return attachmentIds;
  }

  return { uploadFiles, progressByFileId };
}

import { useMutation } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { useNativeServices } from '@/context/AppServicesContext';
import { useSession } from '@/context/SessionContext';
import { useShowToast } from '@/context/ToastContext';
import { describeAttachmentError } from '@/services/attachments/describeAttachmentError';
import { MAX_ATTACHMENT_COUNT } from '@/services/attachments/limits';
import { pickFiles } from '@/services/attachments/pickFiles';
import type { AttachmentSource, LocalFile } from '@/services/attachments/types';

export interface PickedFiles {
  files: LocalFile[];
  /** True while a picker is open or its photos are being resized. */
  isPicking: boolean;
  /** Opens a picker, and explains each refused file in a toast. */
  addFiles(source: AttachmentSource): void;
  removeFile(file: LocalFile): void;
  /** Empties the selection and returns its files, which the caller must delete when done. */
  releaseFiles(): LocalFile[];
}

/** Holds the files of one message or form. Files that are not released are deleted on unmount. */
export function usePickedFiles(): PickedFiles {
  const { mediaPicker } = useNativeServices();
  const { attachments } = useSession();
  const showToast = useShowToast();
  const [fileStore] = useState(() => createStore<LocalFile[]>(() => []));

  useEffect(() => () => attachments.deleteFiles(fileStore.getState()), [attachments, fileStore]);

  function showErrors(errors: unknown[]) {
    showToast({ kind: 'error', message: errors.map(describeAttachmentError).join('\n') });
  }

  const pick = useMutation({
    // Picks in one scope run in sequence, so that each counts the files of the previous one.
    scope: { id: useId() },
    mutationFn(source: AttachmentSource) {
      const maxCount = MAX_ATTACHMENT_COUNT - fileStore.getState().length;
      return pickFiles(source, { attachments, mediaPicker, maxCount });
    },
    onSuccess({ files, errors }) {
      fileStore.setState((current) => [...current, ...files], true);
      if (errors.length > 0) showErrors(errors);
    },
    onError: (error) => showErrors([error]),
  });

  return {
    files: useStore(fileStore),
    isPicking: pick.isPending,
    addFiles: pick.mutate,
    removeFile(file) {
      fileStore.setState((current) => current.filter(({ id }) => id !== file.id), true);
      attachments.deleteFiles([file]);
    },
    releaseFiles() {
      const releasedFiles = fileStore.getState();
      fileStore.setState([], true);
      return releasedFiles;
    },
  };
}

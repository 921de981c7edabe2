import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '@hooks/useAsyncAction';
import { useDevice } from '@hooks/useDevice';
import { useHttpClient } from '@hooks/useHttpClient';
import { useYards } from '@hooks/useYards';
import { getErrorCode, getErrorMessage, getFieldErrors } from '@services/apiError';
import { importYards, previewImport, type PreviewRequest } from '@services/yardImport.service';
import { listNewYards, type ImportPreview } from '@utils/yardImport';

export type LoadedPreview = PreviewRequest & { preview: ImportPreview };

type YardImport = {
  loaded: LoadedPreview | null;
  isLoading: boolean;
  loadError: string | null;
  loadPreview: (request: PreviewRequest) => void;
  pickFile: () => void;
  saveYards: (preview: ImportPreview) => void;
  isSaving: boolean;
  /** Null until the yards are saved. */
  importedCount: number | null;
};

function describePreviewError(error: unknown, t: TFunction): string {
  return t(`yards.import.fileProblem.${getErrorCode(error)}`, {
    defaultValue: getErrorMessage(error, t),
    rowNumber: getFieldErrors(error).rowNumber,
  });
}

export function useYardImport(): YardImport {
  const { t } = useTranslation();
  const http = useHttpClient();
  const { documentPicker } = useDevice();
  const yardsQuery = useYards();
  // Kept apart from the mutation, so that a failed change of mapping leaves the last preview.
  const [loaded, setLoaded] = useState<LoadedPreview | null>(null);
  const [importedCount, setImportedCount] = useState<number | null>(null);

  const previewMutation = useMutation({
    mutationFn: (request: PreviewRequest) => previewImport(http, request),
    onSuccess: (preview, request) => setLoaded({ ...request, preview }),
  });
  const pickAction = useAsyncAction(async () => {
    const document = await documentPicker.pickSpreadsheet();
    if (document) {
      setLoaded(null);
      previewMutation.mutate({ document });
    }
  });
  const saveAction = useAsyncAction(async (preview: ImportPreview) => {
    const result = await importYards(http, listNewYards(preview));
    await yardsQuery.refetch();
    // After a lost response, the retry reports the yards of the first attempt as duplicates.
    setImportedCount(result.createdCount + result.duplicateCount);
  });

  return {
    loaded,
    isLoading: previewMutation.isPending,
    loadError: previewMutation.error && describePreviewError(previewMutation.error, t),
    loadPreview: previewMutation.mutate,
    pickFile: pickAction.run,
    saveYards: saveAction.run,
    isSaving: saveAction.isRunning,
    importedCount,
  };
}

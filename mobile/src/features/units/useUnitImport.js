import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { normalizeError } from '../../api/apiError';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppContext';
import { uploadFile } from '../photos/uploadPhotos';
import { UNIT_WRITE_TAGS, unitApi } from './unitApi';

/** `preview` is null until a file is chosen, then `{ file, report }` or `{ file, error }`. */
export function useUnitImport({ onImported }) {
  const services = useServices();
  const [preview, setPreview] = useState(null);

  function sendFile({ uri, name }, params) {
    return uploadFile(services, { url: '/units/import', params }, { uri, name, type: 'text/csv' });
  }

  const [previewFile, isPreviewing] = useAction(async (file) => {
    try {
      setPreview({ file, report: await sendFile(file, { dryRun: true }) });
    } catch (error) {
      setPreview({ file, error: normalizeError(error) });
    }
  });

  const [chooseFile] = useAction(async () => {
    // No type filter: storage providers give CSV files many MIME types, and the server checks the content.
    const { canceled, assets } = await getDocumentAsync();
    if (!canceled) {
      setPreview(null);
      await previewFile(assets[0]);
    }
  });

  const [importFile, isImporting] = useAction(async () => {
    const report = await sendFile(preview.file, { dryRun: false });
    services.store.dispatch(unitApi.util.invalidateTags(UNIT_WRITE_TAGS));
    onImported(report);
  });

  return {
    preview,
    chooseFile,
    importFile,
    retryPreview: () => previewFile(preview.file),
    isBusy: isPreviewing || isImporting,
  };
}

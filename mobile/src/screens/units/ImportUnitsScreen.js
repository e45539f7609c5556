import { isTransientError } from '../../api/apiError';
import { Button } from '../../components/Button';
import { ItemRow } from '../../components/ItemRow';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { TextButton } from '../../components/TextButton';
import { announceSuccess } from '../../components/toasts';
import { ImportInstructions } from '../../features/units/ImportInstructions';
import { ImportReport } from '../../features/units/ImportReport';
import { useUnitImport } from '../../features/units/useUnitImport';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { formatCount } from '../../utils/textFormat';

function getPrimaryAction({ preview, chooseFile, importFile, retryPreview }) {
  if (preview?.error && isTransientError(preview.error)) {
    return { label: 'Try again', icon: 'refresh', onPress: retryPreview };
  }
  if (preview?.report?.errorCount === 0 && preview.report.newCount > 0) {
    return { label: `Import ${formatCount(preview.report.newCount, 'unit')}`, onPress: importFile };
  }
  return {
    label: preview ? 'Choose another file' : 'Choose a file',
    icon: 'file-upload-outline',
    onPress: chooseFile,
  };
}

export function ImportUnitsScreen() {
  const closeScreen = useCloseScreen();
  const unitImport = useUnitImport({
    onImported({ newCount }) {
      announceSuccess(`${formatCount(newCount, 'unit')} added`);
      closeScreen();
    },
  });
  const { preview, chooseFile, isBusy } = unitImport;

  return (
    <Screen
      title="Import units"
      offlineHint="Reconnect to import"
      footer={<Button isBusy={isBusy} {...getPrimaryAction(unitImport)} />}
    >
      <ScrollContent>
        {preview && (
          <RowGroup>
            <ItemRow
              icon="file-table-outline"
              title={preview.file.name}
              subtitle="Not imported yet"
              action={<TextButton label="Change" disabled={isBusy} onPress={chooseFile} />}
            />
          </RowGroup>
        )}
        {preview?.error && <Notice tone="danger" message={preview.error.message} />}
        {preview?.report ? <ImportReport report={preview.report} /> : <ImportInstructions />}
      </ScrollContent>
    </Screen>
  );
}

import { TextButton } from '../../components/TextButton';
import { useAction } from '../../hooks/useAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDeletePackageMutation, useUndoCollectionMutation } from './packageApi';

export function DeletePackageButton({ parcel }) {
  const closeScreen = useCloseScreen();
  const [deletePackage] = useDeletePackageMutation();
  const [runDeletion, isDeleting] = useAction(
    async () => {
      await deletePackage(parcel.id).unwrap();
      closeScreen();
    },
    {
      successMessage: 'Package removed',
      confirmation: {
        title: 'Remove this package?',
        message: `We will tell unit ${parcel.unitLabel} that it was logged by mistake.`,
        confirmLabel: 'Yes, remove it',
        cancelLabel: 'Keep package',
        isDestructive: true,
      },
    },
  );
  return <TextButton label="Remove package" tone="danger" disabled={isDeleting} onPress={runDeletion} />;
}

export function UndoCollectionButton({ parcel }) {
  const [undoCollection] = useUndoCollectionMutation();
  const [runUndo, isUndoing] = useAction(() => undoCollection(parcel.id).unwrap(), {
    successMessage: 'Package is waiting again',
    confirmation: {
      title: 'Is it still at the desk?',
      message: `We will tell unit ${parcel.unitLabel} that it has not been collected.`,
      confirmLabel: 'Mark as waiting',
    },
  });
  return <TextButton label="Undo handover" disabled={isUndoing} onPress={runUndo} />;
}

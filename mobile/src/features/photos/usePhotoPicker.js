import { useState } from 'react';
import { Notice } from '../../components/Notice';
import { useSheets } from '../../components/sheets/SheetProvider';
import { useAction } from '../../hooks/useAction';
import { useDeviceAdapters } from '../../hooks/useAppContext';
import { pickPhotos } from './pickPhotos';

const SOURCE_OPTIONS = [
  { value: 'camera', label: 'Take a photo', icon: 'camera-outline' },
  { value: 'library', label: 'Choose from library', icon: 'image-multiple-outline' },
];

/** `openPicker` asks for a source and calls `onPick(photos)`. Show `CameraDeniedNotice` while `isDenied`. */
export function usePhotoPicker({ maxCount, onPick }) {
  const { chooseOption } = useSheets();
  const [isDenied, setIsDenied] = useState(false);
  const [openPicker, isPicking] = useAction(async () => {
    const source = await chooseOption({ title: 'Add a photo', options: SOURCE_OPTIONS });
    if (!source) {
      return;
    }
    const result = await pickPhotos(source, maxCount);
    setIsDenied(result.isDenied);
    if (result.photos.length > 0) {
      await onPick(result.photos);
    }
  });
  return { openPicker, isPicking, isDenied };
}

export function CameraDeniedNotice() {
  const { systemSettings } = useDeviceAdapters();
  return (
    <Notice
      tone="warning"
      icon="camera-off-outline"
      message="Camera access is off. You can continue without a photo."
      action={{ label: 'Open Settings', onPress: systemSettings.openSettings }}
    />
  );
}

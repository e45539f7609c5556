import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Photo } from '../../components/photos/Photo';
import { PhotoViewer } from '../../components/photos/PhotoViewer';
import { PressArea } from '../../components/PressArea';
import { UpdateHeroArtwork } from './UpdateArtwork';

export function UpdateHero({ update }) {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  if (!update.imageUrl) {
    return <UpdateHeroArtwork isUrgent={update.urgent} />;
  }
  return (
    <>
      <PressArea
        aria-label="Open photo"
        onPress={() => setIsViewerOpen(true)}
        style={StyleSheet.absoluteFill}
      >
        <Photo url={update.imageUrl} style={StyleSheet.absoluteFill} />
      </PressArea>
      {isViewerOpen && (
        <PhotoViewer urls={[update.imageUrl]} initialIndex={0} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Photo } from '../../components/photos/Photo';
import { GymScene } from './scenes/GymScene';
import { LoungeScene } from './scenes/LoungeScene';
import { MeetingScene } from './scenes/MeetingScene';
import { PoolScene } from './scenes/PoolScene';
import { SuiteScene } from './scenes/SuiteScene';
import { TerraceScene } from './scenes/TerraceScene';

const COMPONENTS_BY_SCENE = {
  lounge: LoungeScene,
  terrace: TerraceScene,
  gym: GymScene,
  pool: PoolScene,
  suite: SuiteScene,
  meeting: MeetingScene,
};

/** The illustration of `scene` shows until the photo loads, and when there is none. */
export const AmenityPicture = memo(function AmenityPicture({ scene, imageUrl, style }) {
  const Scene = COMPONENTS_BY_SCENE[scene];
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 220"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Scene />
      </Svg>
      {imageUrl && <Photo url={imageUrl} style={StyleSheet.absoluteFill} />}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});

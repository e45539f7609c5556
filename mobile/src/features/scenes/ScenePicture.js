import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Photo } from '../../components/photos/Photo';
import { GymScene } from './drawings/GymScene';
import { KitchenScene } from './drawings/KitchenScene';
import { LoungeScene } from './drawings/LoungeScene';
import { MeetingScene } from './drawings/MeetingScene';
import { PartyScene } from './drawings/PartyScene';
import { PoolScene } from './drawings/PoolScene';
import { SuiteScene } from './drawings/SuiteScene';
import { TerraceScene } from './drawings/TerraceScene';

const COMPONENTS_BY_SCENE = {
  lounge: LoungeScene,
  terrace: TerraceScene,
  gym: GymScene,
  pool: PoolScene,
  suite: SuiteScene,
  meeting: MeetingScene,
  party: PartyScene,
  kitchen: KitchenScene,
};

/** The illustration of `scene` shows until the photo loads, and when there is none. */
export const ScenePicture = memo(function ScenePicture({ scene, imageUrl, style }) {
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

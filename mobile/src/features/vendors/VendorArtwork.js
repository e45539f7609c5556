import Svg, { Ellipse, Path, Rect } from 'react-native-svg';
import { artworkColors, tones } from '../../styles/tokens';
import {
  CoffeeDrawing,
  DogDrawing,
  PaintDrawing,
  StorefrontDrawing,
  TruckDrawing,
  WasherDrawing,
  WeightsDrawing,
} from './vendorDrawings';

const ARTWORK_BY_CATEGORY = new Map([
  ['Food & drink', { Drawing: CoffeeDrawing, backdropColor: artworkColors.cream }],
  ['Cleaning', { Drawing: WasherDrawing, backdropColor: artworkColors.lightBlue }],
  ['Fitness', { Drawing: WeightsDrawing, backdropColor: tones.success.fill }],
  ['Home services', { Drawing: PaintDrawing, backdropColor: artworkColors.cream }],
  ['Pets', { Drawing: DogDrawing, backdropColor: artworkColors.paleOrange }],
  ['Moving', { Drawing: TruckDrawing, backdropColor: artworkColors.lightBlue }],
]);
const DEFAULT_ARTWORK = { Drawing: StorefrontDrawing, backdropColor: artworkColors.paleOrange };

export const ILLUSTRATED_CATEGORIES = [...ARTWORK_BY_CATEGORY.keys()];

/** Fills its parent. A square shows the drawing alone, and a wider area adds the skyline on both sides. */
export function VendorArtwork({ category }) {
  const { Drawing, backdropColor } = ARTWORK_BY_CATEGORY.get(category) ?? DEFAULT_ARTWORK;
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="-80 0 320 160" preserveAspectRatio="xMidYMid slice">
      <Rect x={-80} width={320} height={160} fill={backdropColor} />
      <Path
        d="M-80 160V96h30V74h26v30H0v56zM160 160v-48h18V66h28v26h34v68z"
        fill={artworkColors.white}
        opacity={0.45}
      />
      <Ellipse cx={80} cy={129} rx={56} ry={5} fill={artworkColors.navy} opacity={0.08} />
      <Drawing />
    </Svg>
  );
}

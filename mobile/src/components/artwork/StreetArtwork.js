import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { artworkColors } from '../../styles/tokens';

const { backdrop: UNLIT, amber: LIT, darkOrange: SHADED, cream: DIM } = artworkColors;
const LEFT_WINDOWS = [
  [UNLIT, UNLIT, UNLIT],
  [UNLIT, UNLIT, UNLIT],
  [UNLIT, UNLIT, UNLIT],
];
const CENTER_WINDOWS = [
  [UNLIT, UNLIT, UNLIT, LIT],
  [SHADED, UNLIT, UNLIT, UNLIT],
  [LIT, SHADED, UNLIT, UNLIT],
];
const RIGHT_WINDOWS = [
  [UNLIT, DIM, UNLIT],
  [UNLIT, DIM, UNLIT],
  [UNLIT, UNLIT, DIM],
  [DIM, UNLIT, UNLIT],
];

function WindowGrid({ x, y, fills }) {
  return fills.flatMap((row, rowIndex) =>
    row.map((fill, columnIndex) => (
      <Rect
        key={`${rowIndex}-${columnIndex}`}
        x={x + columnIndex * 24}
        y={y + rowIndex * 28}
        width={13}
        height={17}
        rx={3}
        fill={fill}
      />
    )),
  );
}

/** The buildings above the sign-in forms. The drawing stands on the bottom edge at any `height`. */
export function StreetArtwork({ height = 184 }) {
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 0 390 184" preserveAspectRatio="xMidYMax meet">
      <Circle cx={318} cy={46} r={30} fill={artworkColors.amber} />
      <Path d="M44 184V76a6 6 0 0 1 6-6h84v114z" fill={artworkColors.lightAmber} />
      <WindowGrid x={59} y={86} fills={LEFT_WINDOWS} />
      <Path d="M256 184V54h84a6 6 0 0 1 6 6v124z" fill={artworkColors.lightOrange} />
      <WindowGrid x={270} y={70} fills={RIGHT_WINDOWS} />
      <Path d="M128 184V10a8 8 0 0 1 8-8h118a8 8 0 0 1 8 8v174z" fill={artworkColors.orange} />
      <WindowGrid x={152} y={20} fills={CENTER_WINDOWS} />
      <Path d="M171 140a24 24 0 0 1 48 0z" fill={artworkColors.cream} />
      <Path d="M195 141v-26M195 141l-18-19M195 141l18-19" stroke={artworkColors.orange} strokeWidth={2.5} />
      <Rect x={171} y={144} width={48} height={40} fill={artworkColors.navy} />
      <Circle cx={32} cy={166} r={24} fill={artworkColors.green} />
      <Circle cx={60} cy={178} r={17} fill={artworkColors.lightGreen} />
      <Circle cx={354} cy={168} r={24} fill={artworkColors.green} />
    </Svg>
  );
}

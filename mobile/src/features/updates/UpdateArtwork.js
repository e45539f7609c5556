import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { ArtworkFrame } from '../../components/artwork/ArtworkFrame';
import { artworkColors } from '../../styles/tokens';

function Megaphone() {
  return (
    <G transform="rotate(-14 90 90)">
      <Rect x={52} y={98} width={18} height={42} rx={8} fill={artworkColors.brown} />
      <Path d="m66 72 50-26v84l-50-26z" fill={artworkColors.orange} />
      <Rect x={30} y={70} width={42} height={36} rx={12} fill={artworkColors.amber} />
      <Rect x={111} y={40} width={13} height={96} rx={6.5} fill={artworkColors.darkOrange} />
      <Path
        d="m136 68 14-8M139 88h17M136 108l14 8"
        stroke={artworkColors.amber}
        strokeWidth={6}
        strokeLinecap="round"
      />
    </G>
  );
}

function WarningSign() {
  return (
    <G>
      <Path
        d="m90 42 48 84H42z"
        fill={artworkColors.orange}
        stroke={artworkColors.orange}
        strokeWidth={16}
        strokeLinejoin="round"
      />
      <Rect x={84} y={66} width={12} height={35} rx={6} fill={artworkColors.white} />
      <Circle cx={90} cy={114} r={7} fill={artworkColors.white} />
    </G>
  );
}

export function MegaphoneArtwork() {
  return (
    <ArtworkFrame>
      <Megaphone />
    </ArtworkFrame>
  );
}

/** Fills the hero area of an update that has no photo. */
export function UpdateHeroArtwork({ isUrgent }) {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 390 250" preserveAspectRatio="xMidYMax slice">
      <Rect width={390} height={250} fill={isUrgent ? artworkColors.paleOrange : artworkColors.cream} />
      <Path
        d="M0 250V150h34v-26h46v52h30v24h170v-34h30v-52h48v42h32v94z"
        fill={isUrgent ? artworkColors.lightOrange : artworkColors.lightAmber}
      />
      <Path
        d="M49 138v70M65 138v70M326 128v80M342 128v80"
        stroke={artworkColors.backdrop}
        strokeWidth={8}
        strokeDasharray="11 10"
      />
      <Circle cx={195} cy={136} r={76} fill={artworkColors.backdrop} />
      <Circle cx={98} cy={218} r={22} fill={artworkColors.green} />
      <Circle cx={294} cy={220} r={19} fill={artworkColors.lightGreen} />
      <G transform="translate(114 55) scale(0.9)">{isUrgent ? <WarningSign /> : <Megaphone />}</G>
    </Svg>
  );
}

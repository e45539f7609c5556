import { StyleSheet, View } from 'react-native';
import { fonts, radii, sizes, tones } from '../styles/tokens';
import { getInitials } from '../utils/textFormat';
import { AppText } from './AppText';
import { Photo } from './photos/Photo';

const AVATAR_TONES = [tones.primary, tones.success, tones.info, tones.warning];
const INITIALS_SCALE = 0.34;

function getToneForName(name) {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
}

/** `person` is `{ name, avatarUrl? }`. The initials show until the photo loads, and when there is none. */
export function PersonAvatar({ person, size = sizes.iconCircle }) {
  const { text, fill } = getToneForName(person.name);
  const fontSize = Math.round(size * INITIALS_SCALE);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      <AppText
        allowFontScaling={false}
        color={text}
        style={[styles.initials, { fontSize, lineHeight: size }]}
      >
        {getInitials(person.name)}
      </AppText>
      {person.avatarUrl && <Photo url={person.avatarUrl} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initials: { fontFamily: fonts.bold },
});

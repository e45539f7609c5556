import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { controlStyles } from '../../components/forms/controlStyles';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { IconCircle } from '../../components/IconCircle';
import { PressArea } from '../../components/PressArea';
import { colors, radii, spacing } from '../../styles/tokens';
import { SCENE_LABELS } from './sceneLabels';
import { ScenePicture } from './ScenePicture';

/** The form's `scene`, one of `scenes`. */
export function SceneField({ form, scenes }) {
  const { field } = useController({ control: form.control, name: 'scene' });
  return (
    <FieldFrame label="Picture">
      <View role="radiogroup" aria-label="Picture" style={styles.options}>
        {scenes.map((scene) => {
          const isSelected = scene === field.value;
          return (
            <PressArea
              key={scene}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(scene)}
              style={[styles.option, isSelected && controlStyles.active]}
            >
              <ScenePicture scene={scene} style={styles.picture} />
              <AppText
                variant="label"
                align="center"
                color={isSelected ? colors.primary : colors.text}
                style={styles.label}
              >
                {SCENE_LABELS[scene].label}
              </AppText>
              {isSelected && (
                <View style={styles.checkMark}>
                  <IconCircle icon="check-bold" size={22} />
                </View>
              )}
            </PressArea>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  picture: { height: 62, borderTopLeftRadius: radii.control - 1, borderTopRightRadius: radii.control - 1 },
  label: { paddingVertical: 6 },
  checkMark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});

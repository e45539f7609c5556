import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconCircle } from '../../components/IconCircle';
import { Panel } from '../../components/Panel';
import { SectionHeading } from '../../components/SectionHeading';
import { spacing } from '../../styles/tokens';

const TEMPLATES = [
  { label: 'Say hello', icon: 'hand-wave-outline', tone: 'primary', text: 'Hello, neighbors! I’m ' },
  { label: 'Ask for a tip', icon: 'lightbulb-on-outline', tone: 'warning', text: 'Can anyone recommend ' },
  { label: 'Ask to borrow', icon: 'ladder', tone: 'success', text: 'Could anyone lend me ' },
  { label: 'Lost something', icon: 'key-outline', tone: 'info', text: 'Has anyone seen my ' },
];

/** Opening words for the form's `text`. They show only while it is empty, so they overwrite nothing. */
export function PostTemplates({ form }) {
  const currentText = useWatch({ control: form.control, name: 'text' });

  function applyTemplate(text) {
    form.setValue('text', text, { shouldDirty: true, shouldValidate: true });
    form.setFocus('text');
  }

  if (currentText !== '') {
    return null;
  }
  return (
    <>
      <SectionHeading title="Need an idea?" />
      <View style={styles.grid}>
        {TEMPLATES.map(({ label, icon, tone, text }) => (
          <Panel key={label} aria-label={label} onPress={() => applyTemplate(text)} style={styles.template}>
            <IconCircle icon={icon} tone={tone} />
            <AppText variant="control">{label}</AppText>
          </Panel>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  template: { flexGrow: 1, flexBasis: '40%', gap: spacing.sm, padding: spacing.md },
});

import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ItemRow } from '../../components/ItemRow';
import { BrandBand } from '../../components/layout/BrandBand';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MenuSection } from '../../components/MenuSection';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { TextButton } from '../../components/TextButton';
import { useAction } from '../../hooks/useAction';
import { useBuilding } from '../../hooks/useAppContext';
import { colors, radii, spacing } from '../../styles/tokens';
import { formatDayAndTimeInSentence } from '../../utils/timeFormat';

/** The server keeps only a hash of the code, so the route's params are its only copy. */
export function IssuedCodeScreen({ navigation, route }) {
  const { user, code, expiresAt } = route.params;
  const { timeZone } = useBuilding();
  const [copyCode] = useAction(() => setStringAsync(code), { successMessage: 'Code copied' });

  return (
    <Screen
      title="One-time code"
      headerAction={<TextButton label="Done" onPress={navigation.goBack} />}
      footer={<Button label="Copy code" icon="content-copy" onPress={copyCode} />}
    >
      <ScrollContent>
        <Panel style={styles.card}>
          <BrandBand style={styles.band}>
            <AppText variant="captionStrong" color={colors.inverseText}>
              Code for
            </AppText>
            <AppText variant="title" color={colors.inverseText}>
              {user.name}
            </AppText>
          </BrandBand>
          <View style={styles.codeArea}>
            <AppText selectable variant="code" adjustsFontSizeToFit numberOfLines={1} style={styles.code}>
              {code}
            </AppText>
            <Caption align="center">
              Works once, until {formatDayAndTimeInSentence(expiresAt, timeZone)}
            </Caption>
          </View>
        </Panel>
        <Notice tone="warning" icon="eye-off-outline" message="You will not see this code again." />
        <MenuSection title="What they do next">
          <ItemRow
            isExpanded
            icon="cellphone"
            title="Open Fanlight"
            subtitle="Choose “Use a one-time code”"
          />
          <ItemRow
            isExpanded
            icon="form-textbox"
            title="Enter the code and their email"
            subtitle={user.email}
          />
          <ItemRow isExpanded icon="lock-outline" title="Choose a password" subtitle="That signs them in" />
        </MenuSection>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  band: {
    padding: spacing.lg,
    minHeight: 132,
    justifyContent: 'flex-end',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  codeArea: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  // Eight letters are wider than the six digits that the `code` variant is sized for.
  code: { fontSize: 34, letterSpacing: 2 },
});

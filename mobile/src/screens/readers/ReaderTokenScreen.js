import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { TextButton } from '../../components/TextButton';
import { ReaderIntro } from '../../features/readers/ReaderIntro';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppContext';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { spacing } from '../../styles/tokens';

const LEAVE_CONFIRMATION = {
  title: 'Leave without copying?',
  message: 'You will not see this token again.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
  isDestructive: true,
};

function ReaderSetting({ label, value }) {
  return (
    <View style={styles.setting}>
      <Caption>{label}</Caption>
      <AppText selectable variant="bodyStrong">
        {value}
      </AppText>
    </View>
  );
}

export function ReaderTokenScreen({ reader }) {
  const navigation = useNavigation();
  const { apiUrl } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  const [copyToken] = useAction(
    async () => {
      await setStringAsync(reader.token);
      setIsCopied(true);
    },
    { successMessage: 'Token copied' },
  );
  useLeaveConfirmation({ isEnabled: !isCopied, confirmation: LEAVE_CONFIRMATION });

  return (
    <Screen
      title="Reader added"
      headerAction={<TextButton label="Done" onPress={navigation.goBack} />}
      footer={<Button label="Copy token" icon="content-copy" onPress={copyToken} />}
    >
      <ScrollContent>
        <ReaderIntro title={reader.name} hint="Enter these two settings into the reader." />
        <Panel>
          <ReaderSetting label="Server address" value={apiUrl} />
          <Divider />
          <ReaderSetting label="Token" value={reader.token} />
        </Panel>
        <Notice
          tone="warning"
          message="This token is shown only once. Keep it as safe as a master key to the building."
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  setting: { gap: spacing.xs },
});

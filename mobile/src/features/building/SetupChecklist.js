import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/AppText';
import { FractionBar } from '../../components/FractionBar';
import { ItemRow } from '../../components/ItemRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { useAction } from '../../hooks/useAction';
import { spacing } from '../../styles/tokens';
import { useDismissSetupChecklistMutation } from './buildingApi';

const SETUP_STEPS = [
  {
    name: 'building',
    icon: 'office-building-outline',
    title: 'Name your building',
    hint: 'With its time zone and desk phone',
    routeName: 'BuildingSettings',
  },
  {
    name: 'units',
    icon: 'door',
    title: 'Add the units',
    hint: 'Residents need one to sign up',
    routeName: 'Units',
  },
  {
    name: 'staff',
    icon: 'account-plus-outline',
    title: 'Invite your staff',
    hint: 'Front desk and maintenance',
    routeName: 'InviteStaff',
  },
  {
    name: 'amenities',
    icon: 'calendar-check-outline',
    title: 'Add an amenity',
    hint: 'A space residents can book',
    routeName: 'AmenityForm',
  },
  {
    name: 'reader',
    icon: 'contactless-payment',
    title: 'Connect a door reader',
    hint: 'So key cards open the door',
    routeName: 'ReaderForm',
  },
];

const COMPLETED_STEP_PROPS = { icon: 'check-bold', tone: 'success', subtitle: 'Done' };

/** A new manager's first steps. `checklist` holds a boolean for the name of each step. */
export function SetupChecklist({ checklist }) {
  const navigation = useNavigation();
  const [dismissSetupChecklist] = useDismissSetupChecklistMutation();
  const [dismissChecklist, isDismissing] = useAction(() => dismissSetupChecklist().unwrap(), {
    confirmation: {
      title: 'Hide this checklist?',
      message: 'You can still do each step from the manager console.',
      confirmLabel: 'Hide checklist',
    },
  });
  const completedCount = SETUP_STEPS.filter((step) => checklist[step.name]).length;

  return (
    <RowGroup>
      <View style={styles.header}>
        <SectionHeading
          title="Set up your building"
          action={{ label: 'Hide', disabled: isDismissing, onPress: dismissChecklist }}
        />
        <FractionBar value={completedCount} total={SETUP_STEPS.length} />
        <Caption>
          {completedCount} of {SETUP_STEPS.length} done
        </Caption>
      </View>
      {SETUP_STEPS.map(({ name, icon, title, hint, routeName }) => (
        <ItemRow
          key={name}
          title={title}
          onPress={() => navigation.navigate(routeName)}
          {...(checklist[name] ? COMPLETED_STEP_PROPS : { icon, subtitle: hint })}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingVertical: spacing.md },
});

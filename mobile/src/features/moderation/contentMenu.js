// The parts of the options menu of a post, comment or listing. An item is `{ label, icon, tone?, onSelect }`.
import { isManager } from '@fanlight/contracts/roles';
import { useSheets } from '../../components/sheets/SheetProvider';
import { useBlockPerson } from '../blocks/useBlockPerson';
import { useCurrentUser } from '../session/sessionSlice';
import { useModerationDecisions } from './useModerationDecisions';
import { useReportTarget } from './useReportTarget';

/** Returns `openMenu`, which offers `items` in a sheet and runs the chosen one. */
export function useContentMenu(title, items) {
  const { chooseOption } = useSheets();
  return async function openMenu() {
    const options = items.map((item, index) => ({ ...item, value: index }));
    const selectedIndex = await chooseOption({ title, options });
    if (selectedIndex !== null) {
      items[selectedIndex].onSelect();
    }
  };
}

export function useBlockItem(person) {
  const [blockPerson] = useBlockPerson(person);
  return {
    label: `Block ${person.name}`,
    icon: 'account-cancel-outline',
    tone: 'danger',
    onSelect: blockPerson,
  };
}

/** A manager hides or restores `target`, which is `{ targetType, id, hidden, author }`. Anyone else reports it. */
export function useModerationItem(target) {
  const user = useCurrentUser();
  const [reportTarget] = useReportTarget(target);
  const { hideTarget, restoreTarget } = useModerationDecisions(target);
  const { targetType, hidden } = target;

  if (!isManager(user)) {
    return { label: `Report ${targetType}`, icon: 'flag-outline', tone: 'warning', onSelect: reportTarget };
  }
  return hidden
    ? { label: `Restore ${targetType}`, icon: 'eye-outline', tone: 'success', onSelect: restoreTarget }
    : { label: `Hide ${targetType}`, icon: 'eye-off-outline', tone: 'warning', onSelect: hideTarget };
}

import { useBlockPerson } from './useBlockPerson';

/** A menu item that blocks `person`. */
export function useBlockItem(person, { onBlocked } = {}) {
  const [blockPerson] = useBlockPerson(person, { onBlocked });
  return {
    label: `Block ${person.name}`,
    icon: 'account-cancel-outline',
    tone: 'danger',
    onSelect: blockPerson,
  };
}

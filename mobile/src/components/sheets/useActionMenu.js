import { useSheets } from './SheetProvider';

/**
 * Returns `openMenu`, which offers `items` in a sheet and runs the chosen one.
 * An item is `{ label, icon, description?, tone?, onSelect }`.
 */
export function useActionMenu(title, items) {
  const { chooseOption } = useSheets();
  return async function openMenu() {
    const options = items.map((item, index) => ({ ...item, value: index }));
    const selectedIndex = await chooseOption({ title, options });
    if (selectedIndex !== null) {
      items[selectedIndex].onSelect();
    }
  };
}

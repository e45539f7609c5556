import { useNavigation } from '@react-navigation/native';
import { ItemRow } from './ItemRow';
import { RowGroup } from './RowGroup';
import { SectionHeading } from './SectionHeading';

export function MenuSection({ title, children }) {
  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>{children}</RowGroup>
    </>
  );
}

/** An ItemRow that opens the screen `routeName`. */
export function MenuLink({ routeName, params, ...rowProps }) {
  const navigation = useNavigation();
  return <ItemRow onPress={() => navigation.navigate(routeName, params)} {...rowProps} />;
}

import { useNavigation } from '@react-navigation/native';
import { ItemRow } from '../../components/ItemRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';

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

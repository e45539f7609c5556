import { Children } from 'react';
import { ItemRow } from '../../components/ItemRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { useHomeNavigation } from './useHomeNavigation';

/** A heading over a card of rows. `listRouteName` adds "See all". `empty` is ItemRow props, shown with no rows. */
export function HomeSection({ title, listRouteName, empty, footer, children }) {
  const openRoute = useHomeNavigation();
  const action = listRouteName && {
    label: 'See all',
    'aria-label': `See all ${title.toLowerCase()}`,
    onPress: () => openRoute(listRouteName),
  };

  return (
    <>
      <SectionHeading title={title} action={action} />
      <RowGroup>
        {Children.count(children) > 0 ? children : <ItemRow tone="neutral" {...empty} />}
        {footer}
      </RowGroup>
    </>
  );
}

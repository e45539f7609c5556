import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from './Divider';
import { Panel } from './Panel';

/** A card of rows with dividers between them. */
export function RowGroup({ children }) {
  return (
    <Panel style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 0 },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';
import { RowDivider, Surface } from './Card';
import { PagedList, type PagedListProps } from './PagedList';

interface GroupedListProps<Item, GroupKey> extends Omit<PagedListProps<Item>, 'renderItem'> {
  renderRow: (item: Item) => ReactElement;
  /** Without it, all rows share one card. */
  grouping?: { getKey: (item: Item) => GroupKey; renderHeader: (key: GroupKey) => ReactElement };
}

const styles = StyleSheet.create({
  joinedAbove: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  last: { marginBottom: SPACING.sm },
});

/** A `PagedList` in which the adjacent rows of a group look like one card. */
export function GroupedList<Item, GroupKey>({
  renderRow,
  grouping,
  ...listProps
}: GroupedListProps<Item, GroupKey>): ReactElement {
  function isInSameGroup(item: Item, otherIndex: number): boolean {
    const otherItem = listProps.query.data?.[otherIndex];
    return otherItem !== undefined && grouping?.getKey(otherItem) === grouping?.getKey(item);
  }

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const isFirst = !isInSameGroup(item, index - 1);
    const isLast = !isInSameGroup(item, index + 1);
    return (
      <>
        {isFirst && grouping?.renderHeader(grouping.getKey(item))}
        <Surface
          style={[!isFirst && styles.joinedAbove, isLast ? styles.last : styles.joinedBelow]}
        >
          {!isFirst && <RowDivider />}
          {renderRow(item)}
        </Surface>
      </>
    );
  }

  return <PagedList {...listProps} renderItem={renderItem} />;
}

import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from './Button';
import {spacing} from './theme';

const PAGE_SIZE = 30;

type PagedListProps<Item> = {
  items: readonly Item[];
  initialCount: number;
  renderItem: (item: Item, index: number) => ReactNode;
};

/** A list inside a scrolling screen, which grows on request so that the sections below stay within reach. */
export const PagedList = <Item,>({
  items,
  initialCount,
  renderItem,
}: PagedListProps<Item>) => {
  const {t} = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const nextPageSize = Math.min(items.length - visibleCount, PAGE_SIZE);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {nextPageSize > 0 && (
        <View style={styles.footer}>
          <Button
            variant="tinted"
            label={t('common:showMore', {count: nextPageSize})}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  footer: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
});

import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FolderTile } from '@/components/ui/folder-tile';
import { spacing } from '@/constants/theme';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';
import { formatCount } from '@/lib/format';
import type { Folder } from '@/lib/library/folders';

const COLLAPSED_ROW_COUNT = 2;
const CELL_PADDING = spacing.md / 2;

export function FolderGrid({ folders }: { folders: Folder[] }) {
  const { columnCount } = useLayoutMetrics();
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedCount = COLLAPSED_ROW_COUNT * columnCount;
  if (folders.length === 0) return null;

  return (
    <>
      <View style={styles.grid}>
        {(isExpanded ? folders : folders.slice(0, collapsedCount)).map(
          ({ name, documentCount }) => (
            <View key={name} style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}>
              <FolderTile
                title={name}
                subtitle={formatCount(documentCount, 'document')}
                onPress={() => router.push({ pathname: '/folder', params: { folder: name } })}
              />
            </View>
          ),
        )}
      </View>
      {folders.length > collapsedCount && (
        <Button
          variant="plain"
          label={isExpanded ? 'Show fewer folders' : `Show all ${folders.length} folders`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});

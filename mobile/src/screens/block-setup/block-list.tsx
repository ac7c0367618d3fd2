import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkCard } from '../../components/common/link-card';
import { ScreenList } from '../../components/common/screen-list';
import { StatusView } from '../../components/common/status-view';
import { Button } from '../../components/ui/button';
import { Text } from '../../components/ui/text';
import { spacing } from '../../config/theme';
import type { WritableBlock } from '../../services/tag-writing-service';

interface BlockListProps {
  blocks: WritableBlock[];
  onReload: () => void;
}

export function BlockList({ blocks, onReload }: BlockListProps): ReactElement {
  const navigation = useNavigation();
  if (blocks.length === 0) {
    return (
      <StatusView
        icon="block"
        title="No blocks yet"
        description="Add a block in the web panel, then write its sticker here."
      >
        <Button label="Check again" variant="outline" onPress={onReload} />
      </StatusView>
    );
  }
  return (
    <ScreenList
      data={blocks}
      keyExtractor={(block) => block.id}
      ListHeaderComponent={
        <Text color="textMuted">
          Choose the block to write to an NFC sticker. One block can have several stickers.
        </Text>
      }
      renderItem={({ item: block }) => (
        <View style={styles.item}>
          <LinkCard
            icon={block.tagUid ? 'check' : 'block'}
            tone={block.tagUid ? 'success' : 'primary'}
            title={block.label}
            description={block.tagUid ? 'Sticker written' : 'No sticker yet'}
            onPress={() => navigation.navigate('TagWriting', { block })}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: spacing.md },
});

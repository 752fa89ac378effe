import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@photo-vault/design";
import type { AlbumOverview } from "@photo-vault/vault";

import { useContentWidth } from "../../kit";
import { AlbumTile } from "./AlbumTile";

const TARGET_WIDTH = 190;
const SHELF_WIDTH = 132;
const HALF_GAP = space.md / 2;
const NO_ANCHORING = { disabled: true };

interface AlbumGridProps {
  albums: readonly AlbumOverview[];
  header: ReactElement;
  footer: ReactElement;
}

export function AlbumGrid({ albums, header, footer }: AlbumGridProps) {
  const room = useContentWidth() - 2 * (space.page - HALF_GAP);
  const columns = Math.max(2, Math.round(room / TARGET_WIDTH));
  return (
    <FlashList
      data={albums}
      numColumns={columns}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={NO_ANCHORING}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <AlbumTile album={item} width={room / columns - 2 * HALF_GAP} />
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.band}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.band}
      contentContainerStyle={styles.content}
    />
  );
}

/** An album's sub-albums, in one row above its items. */
export function AlbumShelf({ albums }: Pick<AlbumGridProps, "albums">) {
  return (
    <FlashList
      horizontal
      data={albums}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={NO_ANCHORING}
      showsHorizontalScrollIndicator={false}
      renderItem={({ item }) => (
        <View style={styles.band}>
          <AlbumTile album={item} width={SHELF_WIDTH} />
        </View>
      )}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.page - HALF_GAP, paddingVertical: space.sm },
  band: { paddingHorizontal: HALF_GAP },
  cell: { paddingHorizontal: HALF_GAP, paddingBottom: space.page },
});

import { useNavigation } from "@react-navigation/native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@photo-vault/design";

import { Chips, Empty, errorText, IconButton, Screen, useTranslation } from "../../kit";
import {
  ItemActionBar,
  ItemGrid,
  openItem,
  useItemList,
  useSelection,
} from "../../session/library";
import { filterNames, filters } from "./filters";
import type { Filter } from "./filters";

interface FilterProps {
  filter: Filter;
  onFilter: (filter: Filter) => void;
  /** What the unfiltered view is called. */
  allLabel: string;
}

export function FilterChips({ filter, onFilter, allLabel }: FilterProps) {
  const { t } = useTranslation("vault");
  const options = filterNames.map((value) => ({
    value,
    label: value === "all" ? allLabel : t(`filter.${value}`),
    testID: `filter-${value}`,
  }));
  return <Chips inset options={options} value={filter} onChange={onFilter} />;
}

interface ItemsScreenProps extends FilterProps {
  albumIds: readonly string[];
  title: string;
  subtitle?: string;
  actions: ReactNode;
  /** Stays in view above the grid. */
  notice?: ReactNode;
  /** Above the grid, scrolling with it. */
  header?: ReactElement | null;
  /** For no items at all. A filter that finds none has its own words. */
  empty?: ReactElement | null;
  /** An album with nothing in it needs no filters. */
  bare?: boolean;
  testID: string;
}

const NONE = [] as const;

/** The items of some albums, with filters and selection. */
export function ItemsScreen(props: ItemsScreenProps) {
  const { albumIds, filter, title, subtitle, actions, header, empty, testID } = props;
  const { t } = useTranslation("vault");
  const navigation = useNavigation();
  const query = { albumIds, ...filters[filter] };
  const { rows, complete, error } = useItemList(query);
  const selection = useSelection(rows ?? NONE, complete);
  const selecting = selection.ids !== null;

  function renderEmpty() {
    if (error) return <Empty inset title={errorText(error)} />;
    if (!rows) return null;
    if (filter === "all") return empty;
    return <Empty inset title={t(`none.${filter}`)} body={t(`noneHelp.${filter}`)} />;
  }

  const select = !selecting && rows && rows.length > 0 && (
    <IconButton icon={CircleCheck} label={t("select")} testID="select" onPress={selection.begin} />
  );

  return (
    <Screen
      wide
      scroll={false}
      tabsHidden={selecting}
      testID={testID}
      title={title}
      subtitle={subtitle}
      actions={actions}
      footer={selecting && <ItemActionBar rows={selection.chosen} onDone={selection.end} />}
      {...selection.header}
    >
      {!(props.bare && filter === "all") && (
        <View style={styles.tools}>
          <View style={styles.filters}>
            <FilterChips {...props} />
          </View>
          {select}
        </View>
      )}
      {props.notice}
      <ItemGrid
        // The list does not move its sticky headings for a header that comes later.
        key={`${filter}/${Boolean(header)}`}
        rows={rows ?? NONE}
        selected={selection.ids}
        onSelect={selection.select}
        onOpen={(row) => openItem(navigation, row, query)}
        header={header}
        empty={renderEmpty()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: "row", alignItems: "center", paddingRight: space.sm },
  filters: { flex: 1 },
});

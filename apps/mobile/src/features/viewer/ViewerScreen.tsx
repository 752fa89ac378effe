import Info from "lucide-react-native/icons/info";
import { useState } from "react";

import { formatWallTime, IconButton, useTranslation } from "../../kit";
import type { ScreenProps } from "../../navigation/routes";
import { ItemActionBar, SyncBanner, troubleOf } from "../../session/library";
import { Details } from "./Details";
import { OriginalButton } from "./OriginalButton";
import { useCurrentItem } from "./use-current-item";
import { ViewerFrame } from "./ViewerFrame";

export function ViewerScreen({ route }: ScreenProps<"Viewer">) {
  const { t } = useTranslation(["viewer", "common"]);
  const current = useCurrentItem(route.params);
  const [showDetails, setShowDetails] = useState(false);
  const { row } = current;
  const trouble = row && troubleOf(row);
  return (
    <>
      <ViewerFrame
        {...current}
        title={row && (row.sortTime ? formatWallTime(row.sortTime) : t("common:unknownDate"))}
        subtitle={row?.sortTime ? formatWallTime(row.sortTime, "time") : undefined}
        actions={
          <>
            {row && <OriginalButton itemId={row.id} />}
            <IconButton
              icon={Info}
              testID="viewer-details"
              label={t("details")}
              onPress={() => setShowDetails(true)}
            />
          </>
        }
        banner={trouble && <SyncBanner trouble={trouble} count={1} />}
        footer={row && <ItemActionBar key={row.id} rows={[row]} />}
      />
      {row && showDetails && <Details row={row} onClose={() => setShowDetails(false)} />}
    </>
  );
}

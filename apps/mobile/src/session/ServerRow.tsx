import Server from "lucide-react-native/icons/server";
import { useStore } from "zustand";

import { LinkRow, prompt, Rows, useTranslation } from "../kit";
import { getEngine, useEngine } from "./engine";

/** Where the account lives. A browser can reach only the server that served it, so it has no choice. */
export function ServerRow() {
  const { t } = useTranslation(["welcome", "common"]);
  const { link, ports } = getEngine();
  const address = useStore(link.status, (status) => status.address);
  // Whoever holds a locked phone must not send its owner's next sign-in to another server.
  const locked = useEngine((state) => state.phase === "locked");
  if (locked || ports.device.platform === "web") return null;

  const edit = () =>
    void prompt({
      title: t("server.title"),
      body: t("server.body"),
      label: t("server.address"),
      action: t("common:save"),
      initial: address,
      submit: (text) => link.setAddress(text),
    });

  return (
    <Rows>
      <LinkRow
        icon={Server}
        label={t("server.title")}
        detail={address || t("server.none")}
        testID="server-address"
        onPress={edit}
      />
    </Rows>
  );
}

import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { View } from "react-native";

import type { Contact } from "@photo-vault/chat";
import { radius, size } from "@photo-vault/design";

import { i18n, Icon, makeStyles, Text } from "../../kit";

export const nameOf = ({ isSelf, username }: Contact) =>
  isSelf ? i18n.t("notes", { ns: "chat" }) : username;

export function Avatar({ contact }: { contact: Contact }) {
  return (
    <View aria-hidden style={useStyles().circle}>
      {contact.isSelf ? (
        <Icon icon={NotebookPen} tone="secondary" />
      ) : (
        <Text variant="title" tone="secondary" maxFontSizeMultiplier={1}>
          {contact.username.charAt(0).toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  circle: {
    width: size.touch,
    height: size.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.tile,
  },
}));

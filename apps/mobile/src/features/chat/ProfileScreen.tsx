import { useNavigation } from "@react-navigation/native";
import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import ScanLine from "lucide-react-native/icons/scan-line";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import ShieldQuestion from "lucide-react-native/icons/shield-question-mark";
import { StyleSheet, View } from "react-native";

import { safetyCode } from "@photo-vault/chat";
import type { Chat, Contact } from "@photo-vault/chat";
import { space } from "@photo-vault/design";

import {
  Banner,
  LinkRow,
  Rows,
  Screen,
  showStatus,
  Text,
  useTranslation,
  ValueRow,
} from "../../kit";
import type { ScreenProps } from "../../navigation/routes";
import { Avatar } from "./Avatar";
import { acceptKeys, toggleBlock } from "./conversation-menu";
import { MyCode } from "./MyCode";
import { report } from "./report";
import { scanCode } from "./scan-code";
import { useContact, withChat } from "./with-chat";

function Safety({ chat, contact }: { chat: Chat; contact: Contact }) {
  const { t } = useTranslation("chat");
  const navigation = useNavigation();
  const me = useContact(chat, chat.myId);

  async function verify() {
    const code = await scanCode();
    if (code === false) showStatus(t("profile.noCamera"), { failed: true });
    if (!code) return;
    const userId = await chat.contacts.addByCode(code);
    if (userId === contact.id) showStatus(t("profile.verified"));
    else navigation.navigate("Profile", { userId });
  }

  return (
    <Rows title={t("profile.safety")} note={t("profile.safetyNote")}>
      <ValueRow
        testID="verification"
        icon={contact.verified ? ShieldCheck : ShieldQuestion}
        label={t(contact.verified ? "profile.verified" : "profile.unverified")}
      />
      <ValueRow label={t("profile.theirCode")} detail={safetyCode(contact)} />
      {me && <ValueRow label={t("profile.myCode")} detail={safetyCode(me)} />}
      <LinkRow icon={ScanLine} label={t("add.scan")} chevron={false} onPress={verify} />
    </Rows>
  );
}

export const ProfileScreen = withChat<ScreenProps<"Profile">>(function Profile({ chat, route }) {
  const { t } = useTranslation("chat");
  const contact = useContact(chat, route.params.userId);
  if (!contact || contact.isSelf) {
    return (
      <Screen testID="profile-screen" title={t("profile.title")}>
        <MyCode chat={chat} />
      </Screen>
    );
  }

  return (
    <Screen testID="profile-screen" title={t("profile.title")}>
      <View style={styles.person}>
        <Avatar contact={contact} />
        <Text variant="title" selectable style={styles.name}>
          {contact.username}
        </Text>
      </View>
      {contact.keyChanged && (
        <Banner
          tone="warning"
          icon={ShieldAlert}
          title={t("keyChanged.title")}
          text={t("keyChanged.body")}
          action={{
            label: t("keyChanged.accept"),
            testID: "accept-keys",
            onPress: () => acceptKeys(chat, contact),
          }}
        />
      )}
      <Safety chat={chat} contact={contact} />
      <Rows>
        <LinkRow
          danger
          icon={Ban}
          testID="block"
          label={t(contact.blocked ? "blocked.unblock" : "blocked.block")}
          onPress={() => toggleBlock(chat, contact)}
        />
        <LinkRow
          danger
          icon={Flag}
          label={t("report.action")}
          onPress={() => report(chat, contact)}
        />
      </Rows>
    </Screen>
  );
});

const styles = StyleSheet.create({
  person: { flexDirection: "row", alignItems: "center", gap: space.md },
  name: { flex: 1 },
});

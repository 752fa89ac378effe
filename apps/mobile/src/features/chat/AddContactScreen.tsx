import CameraOff from "lucide-react-native/icons/camera-off";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useState } from "react";

import { Banner, Button, errorText, Field, Screen, useAction, useTranslation } from "../../kit";
import type { ScreenProps } from "../../navigation/routes";
import { MyCode } from "./MyCode";
import { scanCode } from "./scan-code";
import { withChat } from "./with-chat";

export const AddContactScreen = withChat<ScreenProps<"AddContact">>(function AddContact(props) {
  const { chat, navigation } = props;
  const { t } = useTranslation("chat");
  const [username, setUsername] = useState("");
  const [error, setError] = useState<string>();
  const [noCamera, setNoCamera] = useState(false);
  const open = (peerId: string) => navigation.replace("Conversation", { peerId });

  const [add, adding] = useAction(() =>
    chat.contacts.add(username).then(open, (fault: unknown) => setError(errorText(fault))),
  );

  async function scan() {
    const code = await scanCode();
    if (code === false) setNoCamera(true);
    else if (code) open(await chat.contacts.addByCode(code));
  }

  return (
    <Screen testID="add-contact-screen" title={t("add.title")}>
      <Field
        testID="contact-username"
        label={t("add.username")}
        hint={t("add.usernameHint")}
        error={error}
        value={username}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={add}
        onChangeText={(text) => {
          setUsername(text);
          setError(undefined);
        }}
      />
      <Button kind="primary" testID="submit" label={t("add.title")} busy={adding} onPress={add} />
      {noCamera ? (
        <Banner testID="no-camera" icon={CameraOff} text={t("add.noCamera")} />
      ) : (
        <Button icon={ScanLine} testID="scan-code" label={t("add.scan")} onPress={scan} />
      )}
      <MyCode chat={chat} />
    </Screen>
  );
});

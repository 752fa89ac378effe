import CloudCheck from "lucide-react-native/icons/cloud-check";
import Lock from "lucide-react-native/icons/lock-keyhole";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useState } from "react";
import { View } from "react-native";

import { radius, space } from "@photo-vault/design";

import { Button, Icon, makeStyles, Screen, Text, useTranslation } from "../../kit";
import { SignInPage, SignUpPage } from "../../session/AccountPages";
import { getEngine } from "../../session/engine";

const promises = [
  { icon: CloudCheck, text: "promises.backup" },
  { icon: Smartphone, text: "promises.faceDown" },
  { icon: MessageCircle, text: "promises.chat" },
] as const;

export function WelcomeScreen() {
  const styles = useStyles();
  const { t } = useTranslation("welcome");
  const engine = getEngine();
  const [page, setPage] = useState<"signUp" | "signIn">();
  const back = () => setPage(undefined);

  if (page === "signUp") return <SignUpPage onSubmit={engine.signUp} onBack={back} />;
  if (page === "signIn") return <SignInPage onSubmit={engine.signIn} onBack={back} />;

  const footer = (
    <>
      <Button
        kind="primary"
        label={t("signUp")}
        testID="welcome-sign-up"
        onPress={() => setPage("signUp")}
      />
      <Button label={t("signIn")} testID="welcome-sign-in" onPress={() => setPage("signIn")} />
      <Button kind="plain" label={t("demo")} testID="welcome-demo" onPress={engine.startDemo} />
    </>
  );
  return (
    <Screen testID="welcome-screen" footer={footer}>
      <View style={styles.pitch}>
        <View style={styles.mark}>
          <Icon icon={Lock} size={28} tone="onFill" />
        </View>
        <View style={styles.words}>
          <Text variant="hero" role="heading">
            {t("title")}
          </Text>
          <Text variant="reading" tone="secondary">
            {t("body")}
          </Text>
        </View>
        <View style={styles.words}>
          {promises.map(({ icon, text }) => (
            <View key={text} style={styles.promise}>
              <Icon icon={icon} />
              <Text style={styles.promiseText}>{t(text)}</Text>
            </View>
          ))}
        </View>
      </View>
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  pitch: { flexGrow: 1, justifyContent: "center", gap: space.xl },
  mark: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  words: { gap: space.md },
  promise: { flexDirection: "row", alignItems: "center", gap: space.md },
  promiseText: { flex: 1 },
}));

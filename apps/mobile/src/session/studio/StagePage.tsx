import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space, stage, textScale } from "@photo-vault/design";

import {
  Empty,
  errorText,
  Screen,
  Spinner,
  TextScaleLimit,
  ThemeScope,
  useAction,
  useKeys,
} from "../../kit";

interface StagePageProps {
  title: string;
  subtitle?: string;
  onBack: () => unknown;
  actions?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
  testID?: string;
}

/** The dark page of the camera and the editors: the picture above, the tools below. */
export function StagePage(props: StagePageProps) {
  const [back] = useAction(props.onBack);
  useKeys({ Escape: back });
  return (
    <ThemeScope value={stage}>
      <StatusBar style="light" />
      <TextScaleLimit value={textScale.inBars}>
        <Screen wide scroll={false} {...props} onBack={back} />
      </TextScaleLimit>
    </ThemeScope>
  );
}

/** The page while its picture loads, or after that has failed. */
export function Waiting({ error, ...page }: StagePageProps & { error: unknown }) {
  return (
    <StagePage {...page}>
      {error ? (
        <Empty inset title={errorText(error)} />
      ) : (
        <View style={styles.middle}>
          <Spinner />
        </View>
      )}
    </StagePage>
  );
}

/** A tool's controls. All are equally high, so the picture stays put when the tool changes. */
export function Panel({ children }: { children: ReactNode }) {
  return <View style={styles.panel}>{children}</View>;
}

const styles = StyleSheet.create({
  middle: { flex: 1, alignItems: "center", justifyContent: "center" },
  panel: { minHeight: 96, justifyContent: "center", gap: space.xs },
});

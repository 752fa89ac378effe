import { Component } from "react";
import type { ReactNode } from "react";

import { Empty, errorText, Screen, useTranslation } from "../kit";

export function Failure({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation(["shell", "common"]);
  return (
    <Screen quiet testID="failure">
      <Empty
        hero
        title={t("cannotOpen")}
        body={errorText(error)}
        action={{ label: t("common:retry"), onPress: onRetry }}
      />
    </Screen>
  );
}

/** Keeps a screen that fails to draw from ending the app, and the work that it has in progress. */
export class Recovery extends Component<{ children: ReactNode }, { error?: Error }> {
  override state: { error?: Error } = {};

  static getDerivedStateFromError(error: Error) {
    return { error };
  }

  override render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <Failure error={error} onRetry={() => this.setState({ error: undefined })} />;
  }
}

import { space } from "@photo-vault/design";
import type { KeptGroup } from "@photo-vault/vault";

import { Button, Text, useTranslation } from "../../kit";
import { RecoveryKeyOffer } from "../../session/RecoveryKeyOffer";
import { Card } from "./Card";
import { useRemovalTerms } from "./use-removal-terms";

const grow = { flexGrow: 1 };

export function RemovalQuestion(props: {
  group: KeptGroup;
  onRemove: () => unknown;
  onKeep: () => void;
}) {
  const { t } = useTranslation("import");
  const [amount, ...terms] = useRemovalTerms(props.group);
  return (
    <Card
      testID="removal-question"
      buttons={
        <>
          <Button
            kind="primary"
            testID="remove-originals"
            label={t("question.remove")}
            style={grow}
            onPress={props.onRemove}
          />
          <Button
            testID="keep-originals"
            label={t("question.keep")}
            style={grow}
            onPress={props.onKeep}
          />
        </>
      }
    >
      <Text variant="title" role="heading">
        {t("question.title")}
      </Text>
      <Text>{amount}</Text>
      <Text tone="secondary">{terms.join(" ")}</Text>
      <RecoveryKeyOffer style={{ marginTop: space.sm }} />
    </Card>
  );
}

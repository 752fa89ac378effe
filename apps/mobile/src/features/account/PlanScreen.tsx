import { useState } from "react";

import { blobRoutes, periods } from "@photo-vault/core";
import type { PaidTier, Period, Plan, Usage } from "@photo-vault/core";
import { localBilling } from "@photo-vault/vault";
import type { Offer } from "@photo-vault/vault";

import {
  Banner,
  Button,
  Chips,
  ChoiceRow,
  confirm,
  formatBytes,
  formatDate,
  Rows,
  Screen,
  showError,
  showStatus,
  useTranslation,
  ValueRow,
} from "../../kit";
import { unlessLocked, useVault } from "../../session/engine";
import { useAccount, useServer } from "../../session/use-server";
import { Unanswered } from "./Unanswered";

function CurrentPlan({ plan: { tier, subscription }, usage }: { plan: Plan; usage: Usage }) {
  const { t } = useTranslation(["account", "vault"]);
  const used = { used: formatBytes(usage.usedBytes), quota: formatBytes(usage.quotaBytes) };
  const standing = tier === "free" ? "lapsed" : subscription?.status;
  return (
    <Rows title={t("plan.current")} note={tier === "free" ? t("plan.freeNote") : undefined}>
      <ValueRow
        testID="current-plan"
        label={t(`plan.tiers.${tier}`)}
        detail={t("vault:storage.used", used)}
      />
      {subscription && standing && (
        <ValueRow
          testID="renewal"
          label={t(`plan.standing.${standing}`)}
          value={formatDate(subscription.renewsAt)}
        />
      )}
    </Rows>
  );
}

export function PlanScreen() {
  const { t } = useTranslation("account");
  const { api, userId } = useAccount();
  const { cloud } = useVault();
  const billing = localBilling(api, userId);
  const answer = useServer(() =>
    Promise.all([billing.current(), billing.listTiers(), api.call(blobRoutes.usage, {})]),
  );
  const [picked, pick] = useState<{ tier?: PaidTier; period?: Period }>({});

  if (!answer.data) {
    return (
      <Screen title={t("plan.title")}>
        <Unanswered {...answer} />
      </Screen>
    );
  }
  const [plan, offers, usage] = answer.data;
  const held = plan.tier === "free" ? null : plan.subscription;
  const { tier, period } = { tier: undefined, period: "month", ...held, ...picked } as const;
  const shown = offers.filter((offer) => offer.period === period);
  const chosen = shown.find((offer) => offer.tier === tier);
  const canBuy = plan.store === billing.store;

  function settle(next: Plan) {
    answer.reload();
    showStatus(t("plan.now", { tier: t(`plan.tiers.${next.tier}`) }));
    cloud?.sync().catch(showError);
  }
  async function buy(offer: Offer) {
    const agreed = await confirm({
      title: t(`plan.question.${offer.period}`, { tier: t(`plan.tiers.${offer.tier}`) }),
      body: t("plan.localStore"),
      action: t("plan.subscribe"),
    });
    if (agreed) settle(await unlessLocked(billing.purchase(offer.tier, offer.period)));
  }

  const footer = canBuy && (
    <>
      <Button
        kind="primary"
        label={t("plan.subscribe")}
        testID="subscribe"
        disabled={!chosen || (held?.tier === tier && held?.period === period)}
        onPress={() => chosen && buy(chosen)}
      />
      <Button
        kind="plain"
        label={t("plan.restore")}
        onPress={() => unlessLocked(billing.restore()).then(settle)}
      />
    </>
  );
  return (
    <Screen title={t("plan.title")} footer={footer} testID="plan-screen">
      <CurrentPlan plan={plan} usage={usage} />
      {!canBuy && <Banner testID="no-purchases" text={t("noPurchases", { ns: "errors" })} />}
      {canBuy && (
        <Chips
          options={periods.map((value) => ({
            value,
            label: t(`plan.periods.${value}`),
            testID: `period-${value}`,
          }))}
          value={period}
          onChange={(value) => pick({ ...picked, period: value })}
        />
      )}
      <Rows note={t("plan.paidNote")}>
        {shown.map((offer) => (
          <ChoiceRow
            key={offer.tier}
            testID={`tier-${offer.tier}`}
            label={t(`plan.tiers.${offer.tier}`)}
            detail={t("plan.space", { size: formatBytes(offer.quotaBytes) })}
            value={offer.price ?? undefined}
            disabled={!canBuy}
            selected={canBuy && offer === chosen}
            onPress={() => pick({ ...picked, tier: offer.tier })}
          />
        ))}
      </Rows>
    </Screen>
  );
}

import { AppError, localReceiptSchema } from "@photo-vault/core";
import type { Subscription } from "@photo-vault/core";

export interface Purchase extends Subscription {
  /** The store's id, the same through renewals and changes of tier. */
  id: string;
  /** The account that the app named to the store when it was bought. */
  userId: string;
}

export interface ReceiptVerifier {
  store: string;
  /** Asks the store how the purchase stands now. Throws `badReceipt` for one that it never made. */
  verify(receipt: string): Promise<Purchase>;
}

/** Believes any well-formed receipt, and renews it for ever. For local mode only. */
export function localVerifier(now: () => number): ReceiptVerifier {
  return {
    store: "local",
    async verify(receipt) {
      try {
        const order = localReceiptSchema.parse(JSON.parse(receipt));
        const end = new Date(now());
        end.setUTCMonth(end.getUTCMonth() + (order.period === "year" ? 12 : 1));
        return { ...order, id: `local/${order.userId}`, status: "active", renewsAt: end.getTime() };
      } catch (cause) {
        throw new AppError("badReceipt", { cause });
      }
    },
  };
}

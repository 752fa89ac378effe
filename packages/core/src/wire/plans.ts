const GB = 1000 ** 3;

export const tierQuotas = { free: GB, plus: 50 * GB, pro: 200 * GB, max: 1000 * GB } as const;
export type Tier = keyof typeof tierQuotas;

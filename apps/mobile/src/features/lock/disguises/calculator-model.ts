const MOST_DIGITS = 12;

const operations = {
  "+": (a: number, b: number) => a + b,
  "−": (a: number, b: number) => a - b,
  "×": (a: number, b: number) => a * b,
  "÷": (a: number, b: number) => a / b,
};
type Operator = keyof typeof operations;

export interface Sum {
  /** What waits for its right-hand side, loosest binding first. */
  waiting: readonly { value: number; operator: Operator }[];
  entry: string;
  last: "digit" | "operator" | "result";
}

export const emptySum: Sum = { waiting: [], entry: "0", last: "result" };

const isOperator = (key: string): key is Operator => key in operations;
const bindsTightly = (operator: Operator) => operator === "×" || operator === "÷";
/** Rounding hides binary fractions, so 0.1 + 0.2 shows 0.3. */
const written = (value: number) => String(Number(value.toPrecision(MOST_DIGITS)));

const total = (waiting: Sum["waiting"], entry: string) =>
  waiting.reduceRight(
    (right, { value, operator }) => operations[operator](value, right),
    Number(entry),
  );

function typeDigit(sum: Sum, key: string): Sum {
  const typed = sum.last === "digit" ? sum.entry : "0";
  const full = typed.replace(/\D/gu, "").length >= MOST_DIGITS;
  if (full || (key === "." && typed.includes("."))) return sum;
  return { ...sum, entry: (typed + key).replace(/^(-?)0(?=\d)/u, "$1"), last: "digit" };
}

function chooseOperator(sum: Sum, operator: Operator): Sum {
  // A second operator in a row takes the place of the first.
  const before = sum.last === "operator" ? sum.waiting.slice(0, -1) : sum.waiting;
  const later = before.filter((step) => bindsTightly(operator) && !bindsTightly(step.operator));
  const value = total(before.slice(later.length), sum.entry);
  return { waiting: [...later, { value, operator }], entry: written(value), last: "operator" };
}

function percent(sum: Sum): Sum {
  const step = sum.waiting.at(-1);
  const whole = step && !bindsTightly(step.operator) ? step.value : 1;
  return { ...sum, entry: written((whole * Number(sum.entry)) / 100), last: "result" };
}

export function press(sum: Sum, key: string): Sum {
  if (isOperator(key)) return chooseOperator(sum, key);
  switch (key) {
    case "C":
      return emptySum;
    case "=":
      return { ...emptySum, entry: written(total(sum.waiting, sum.entry)) };
    case "%":
      return percent(sum);
    case "±":
      if (sum.last === "operator") return { ...sum, entry: "-0", last: "digit" };
      return { ...sum, entry: sum.entry.startsWith("-") ? sum.entry.slice(1) : `-${sum.entry}` };
    default:
      return typeDigit(sum, key);
  }
}

/** Null after a division by zero. */
export const shownOf = ({ entry }: Sum) => (Number.isFinite(Number(entry)) ? entry : null);

import { chooseOption } from "../../kit";
import type { Glyph } from "../../kit";

/** One line of an action table. Labels are functions, so that they follow the language. */
export interface MenuEntry<Context> {
  icon: Glyph;
  label: (context: Context) => string;
  /** Left out, it always applies. */
  applies?: (context: Context) => boolean;
  run: (context: Context) => unknown;
  selected?: (context: Context) => boolean;
  danger?: boolean;
  testID?: string;
}

export const applicable = <Context>(entries: readonly MenuEntry<Context>[], context: Context) =>
  entries.filter((entry) => entry.applies?.(context) ?? true);

/** Offers the entries that apply and runs the chosen one. Answers `false` if none was chosen. */
export async function showMenu<Context>(
  title: string,
  entries: readonly MenuEntry<Context>[],
  context: Context,
): Promise<unknown> {
  const options = applicable(entries, context).map(({ icon, label, run, danger, testID }) => ({
    value: run,
    label: label(context),
    icon,
    danger,
    testID,
  }));
  const run = await chooseOption({ title, options });
  return run ? run(context) : false;
}

import { describe, expect, test } from "vitest";

import { languages, loadTexts } from ".";

const flatten = (texts, path = []) =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === "string" ? [[[...path, key].join("."), text]] : flatten(text, [...path, key]),
  );

const textsOf = async (language) => new Map(flatten(await loadTexts(language)));
const form = /_(zero|one|two|few|many|other)$/u;
const stemsOf = (texts) => new Set([...texts.keys()].map((key) => key.replace(form, "_*")));
const placeholdersIn = (text) => (text.match(/\{+[^{}]*\}*|\}+/gu) ?? []).sort().join(" ");
const english = await textsOf("en");

describe.each(Object.keys(languages))("%s", async (language) => {
  const texts = await textsOf(language);

  test("has the keys of English and no others", () => {
    const [wanted, given] = [stemsOf(english), stemsOf(texts)];
    expect({
      missing: [...wanted.difference(given)],
      extra: [...given.difference(wanted)],
      blank: [...texts.keys()].filter((key) => texts.get(key).trim() === ""),
    }).toEqual({ missing: [], extra: [], blank: [] });
  });

  test("has every plural form that its rules need", () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const needed = [...stemsOf(texts)]
      .filter((stem) => stem.endsWith("*"))
      .flatMap((stem) => forms.map((name) => stem.replace("*", name)));
    expect(needed.filter((key) => !texts.has(key))).toEqual([]);
  });

  test("keeps the placeholders of English", () => {
    const changed = [...texts].filter(([key, text]) => {
      const source = english.get(key) ?? english.get(key.replace(form, "_other")) ?? text;
      return placeholdersIn(text) !== placeholdersIn(source);
    });
    expect(changed).toEqual([]);
  });
});

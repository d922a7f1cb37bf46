import { flattenObject, mapValues, uniq } from "es-toolkit";
import { expect, test } from "vitest";
import { en } from "@/locales/en";
import { hi } from "@/locales/hi";

const [english, hindi] = [flattenObject(en), flattenObject(hi)];

test("Hindi has exactly the keys that English has", () => {
  expect(Object.keys(hindi).sort()).toEqual(Object.keys(english).sort());
});

test("each translation uses the placeholders of its English text", () => {
  const listPlaceholders = (text: string) =>
    uniq(String(text).match(/{{\w+}}/g) ?? [])
      .filter((name) => name !== "{{count}}")
      .sort();
  expect(mapValues(hindi, listPlaceholders)).toEqual(mapValues(english, listPlaceholders));
});

import Sanscript from "@indic-transliteration/sanscript";

type RewriteRule = readonly [pattern: RegExp, replacement: string];

/** From ISO 15919 to the spelling that menus use. The first rule drops the silent final schwa. */
const ROMANIZATION_RULES: RewriteRule[] = [
  [/(..)a$/, "$1"],
  [/c/g, "ch"],
  [/ṁ/g, "n"],
  [/r\u0325/g, "ri"],
];

const MEDIAL_SCHWA = /([aāiīuūēōô]n?[^aāiīuūēōô]h{0,2})a(?=[^aāiīuūēōô]{1,3}[aāiīuūēōô])/g;

/** Respells an English word as it is pronounced in India: "rice" as "rais", "butter" as "battar". */
const ENGLISH_RULES: RewriteRule[] = [
  [/c(?=[eiy])/g, "s"],
  [/c(?!c?h)/g, "k"],
  [/d?g(?=e)/g, "j"],
  [/tion/g, "shan"],
  [/ture$/, "char"],
  [/mb$/, "m"],
  [/alf$/, "af"],
  [/all$/, "ol"],
  [/a[iy](?![aeiou])/g, "e"],
  [/igh/g, "ai"],
  [/([^aeiou])i([^aeiou]y)$/, "$1ai$2"],
  [/^([^aeiou]+)(?:y|ie)([ds]?)$/, "$1ai$2"],
  [/([^aeiou])les?$/, "$1al"],
  [/(^|[^aeiou])i([^aeiour])e([ds]?)$/, "$1ai$2$3"],
  [/([^aeiou])a([^aeiou])e([ds]?)$/, "$1e$2$3"],
  [/([^aeiou])a([^aeiou](?:y|er|on|o))$/, "$1e$2"],
  [/([aeiou][^aeiou]*[^aeioutd])ed$/, "$1d"],
  [/([aeiou][^aeiou]+)e$/, "$1"],
  [/(^|[^aeiou])u(?=[^aeiou]{2}|[^aeiou]$)/g, "$1a"],
  [/([aeiou][^aeiou]+)[eo]([rn])$/, "$1a$2"],
  [/ea/g, "i"],
  [/oa|a[uw](?![aeiou])/g, "o"],
  [/ow(?=[^aeiou])/g, "au"],
  [/ui|ew|ue$/g, "u"],
];

/** Merges the spellings of one sound. In the result, "c" stands for the sound of "ch". */
const FOLDING_RULES: RewriteRule[] = [
  [/s[cz]?h|sz/g, "s"],
  [/c(?=[eiy])/g, "s"],
  [/c(?!c?h)|q/g, "k"],
  [/tch/g, "ch"],
  [/ph/g, "f"],
  [/x/g, "ks"],
  [/z/g, "j"],
  [/w/g, "v"],
  [/([^aeiou])h+/g, "$1"],
  [/([aeiou])h$/, "$1"],
  [/ee|ie$|ey$|y/g, "i"],
  [/oo|ou/g, "u"],
  [/a[ou]$/, "av"],
  [/m(?=[bp])/g, "n"],
  [/(\D)\1+/g, "$1"],
];

const INFLECTION_RULES: RewriteRule[] = [
  [/^(.{2,}[^s])s$/, "$1"],
  [/^(.{2,}(?:ch|sh|o|s|x))es$/, "$1"],
  [/^(.{4,})ed$/, "$1"],
  [/^(.{2,}i)ya+n$/, "$1"],
  [/^(.{3,})[jz]$/, "$1s"],
];

function applyRules(text: string, rules: readonly RewriteRule[]): string {
  return rules.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

function listInflections(word: string): string[] {
  return [...new Set([word, ...INFLECTION_RULES.map((rule) => applyRules(word, [rule]))])];
}

function listRomanizations(word: string): string[] {
  const romanized = applyRules(Sanscript.t(word, "devanagari", "iso"), ROMANIZATION_RULES);
  return (
    [romanized, romanized.replace(MEDIAL_SCHWA, "$1")]
      // Devanagari writes the English vowel of "sandwich" as "ai".
      .flatMap((spelling) => [spelling, spelling.replace(/ai/g, "a")])
      .map((spelling) => spelling.normalize("NFD").replace(/[^a-z]/g, ""))
  );
}

/** Returns one key for each plausible reading of a lower-case word. Words that sound alike share a key. */
export function getPhoneticKeys(word: string): string[] {
  const spellings = /[\u0904-\u0939]/.test(word)
    ? listRomanizations(word).flatMap(listInflections)
    : listInflections(word).flatMap((spelling) => [spelling, applyRules(spelling, ENGLISH_RULES)]);
  return [...new Set([...new Set(spellings)].map((spelling) => applyRules(spelling, FOLDING_RULES)))];
}

/** Returns the key of two words that are written as one. */
export function joinPhoneticKeys(first: string, second: string): string {
  return (first + second).replace(/(\D)\1|([^aeiou])h/, "$1$2").replace(/m(?=[bp])/, "n");
}

/** The consonants of a phonetic key. A leading vowel is kept, as "a". */
export function getConsonantKey(phoneticKey: string): string {
  return (/^[aeiou]/.test(phoneticKey) ? "a" : "") + phoneticKey.replace(/[aeiou]/g, "");
}

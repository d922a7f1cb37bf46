import { splitWords } from "../rules/split-words";

function createNumberMap(wordsByValue: Record<number, string>): ReadonlyMap<string, number> {
  return new Map(
    Object.entries(wordsByValue).flatMap(([value, words]) =>
      splitWords(words).map((word) => [word, Number(value)] as const),
    ),
  );
}

export const NUMBER_WORDS = createNumberMap({
  1: "one single ek aek ik एक वन सिंगल",
  2: "two couple pair do doh दो टू",
  3: "three teen theen तीन थ्री",
  4: "four char chaar चार फोर",
  5: "five panch paanch pach paach पांच पाच पान्च फाइव",
  6: "six che chhe cheh chheh chah chhah छह छः छ छे छै छेह सिक्स",
  7: "seven saat sat सात सेवन",
  8: "eight aath ath aat आठ एट",
  9: "nine nau नौ नाइन",
  10: "ten das dus दस टेन",
  11: "eleven gyarah gyara gyaarah ग्यारह",
  12: "twelve dozen barah baarah darjan बारह दर्जन",
  13: "thirteen terah तेरह",
  14: "fourteen chaudah चौदह",
  15: "fifteen pandrah पंद्रह पन्द्रह",
  16: "sixteen solah सोलह",
  17: "seventeen satrah सत्रह",
  18: "eighteen atharah अठारह",
  19: "nineteen unnis उन्नीस",
  20: "twenty bees बीस ट्वेंटी",
  25: "pachchis pachees पच्चीस",
  30: "thirty तीस",
  40: "forty chalis चालीस",
  50: "fifty pachas पचास फिफ्टी",
  60: "sixty सिक्सटी सिक्स्टी",
  65: "painsath sixtyfive पैंसठ",
  70: "seventy",
  80: "eighty",
  90: "ninety",
});

/** Words that are a count only in a count's position: articles, and what recognizers write for a number. */
export const AMBIGUOUS_NUMBER_WORDS = createNumberMap({
  1: "a an another won van",
  2: "to too tu doe dough though",
  3: "tree free tin",
  4: "for fore फॉर",
  6: "sex sicks",
  8: "ate",
});

/** Numbers that name a dish, as in "Gobi 65". They are never a count. */
export const DISH_NUMBERS: ReadonlySet<number> = new Set([65, 555, 777]);

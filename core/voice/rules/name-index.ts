import { analyzeWord, compareWords, CONSONANT_EDIT_COST, type Word } from "./compare-words";
import type { NameVariant } from "./name-variants";

/** A node of a trie whose edges are the words of names. */
export interface NameNode<Entry> {
  children: Map<Word, NameNode<Entry>>;
  /** The entries with a name variant that ends here. */
  matches: { entry: Entry; cost: number }[];
}

export interface WordMatch {
  word: Word;
  cost: number;
}

function addToGroup<Key, Value>(groups: Map<Key, Set<Value>>, key: Key, value: Value): void {
  groups.set(key, (groups.get(key) ?? new Set<Value>()).add(value));
}

/** Two words can match only if they share one of these keys. */
function getBucketKeys({ readings, foodEntries }: Word): string[] {
  return [...new Set([...readings.map(({ consonants }) => consonants.charAt(0)), ...foodEntries])];
}

/** Indexes the names of dishes or options. Each distinct word is analyzed and compared once. */
export class NameIndex<Entry> {
  readonly root: NameNode<Entry> = { children: new Map(), matches: [] };
  readonly entriesByWord = new Map<Word, Set<Entry>>();
  private readonly wordsByText = new Map<string, Word>();
  private readonly wordsByBucket = new Map<string, Set<Word>>();
  private readonly wordsByConsonants = new Map<string, Set<Word>>();

  constructor(entries: readonly Entry[], listVariants: (entry: Entry) => NameVariant[]) {
    for (const entry of entries) {
      for (const variant of listVariants(entry)) this.addVariant(entry, variant);
    }
  }

  /** Returns the indexed words that `spokenWord` may be. */
  findSimilarWords(spokenWord: Word): WordMatch[] {
    const candidates = new Set(
      getBucketKeys(spokenWord).flatMap((key) => [...(this.wordsByBucket.get(key) ?? [])]),
    );
    // A word that is itself on the menu is not a mishearing of another one.
    const costLimit = this.hasWord(spokenWord) ? CONSONANT_EDIT_COST : Infinity;
    return [...candidates]
      .map((word) => ({ word, cost: compareWords(spokenWord, word) }))
      .filter(({ cost }) => cost < costLimit);
  }

  findWordsByConsonants(consonantKeys: readonly string[]): Word[] {
    return [...new Set(consonantKeys.flatMap((key) => [...(this.wordsByConsonants.get(key) ?? [])]))];
  }

  hasWord({ text }: Word): boolean {
    return this.wordsByText.has(text);
  }

  private addVariant(entry: Entry, { words, cost }: NameVariant): void {
    let node = this.root;
    for (const text of words) {
      const word = this.wordsByText.get(text) ?? this.addWord(text);
      const child = node.children.get(word) ?? { children: new Map(), matches: [] };
      node.children.set(word, child);
      addToGroup(this.entriesByWord, word, entry);
      node = child;
    }
    node.matches.push({ entry, cost });
  }

  private addWord(text: string): Word {
    const word = analyzeWord(text);
    this.wordsByText.set(text, word);
    for (const key of getBucketKeys(word)) addToGroup(this.wordsByBucket, key, word);
    for (const { consonants } of word.readings) addToGroup(this.wordsByConsonants, consonants, word);
    return word;
  }
}

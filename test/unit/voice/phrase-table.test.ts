import { describe, expect, it } from "vitest";
import { matchSpeech } from "@/core/voice/rules/match-speech";
import * as cafe from "./phrases/cafe";
import * as coastal from "./phrases/coastal";
import * as northIndian from "./phrases/north-indian";
import * as regional from "./phrases/regional";
import * as southIndian from "./phrases/south-indian";

describe.each(Object.entries({ northIndian, southIndian, cafe, coastal, regional }))(
  "the %s menu",
  (_name, { dishes, phrases }) => {
    it.each(phrases)("reads $transcript", ({ transcript, expected }) => {
      const { lines } = matchSpeech(transcript, dishes);

      expect(lines.map(({ qty, itemId }) => `${qty} ${itemId}`).join("; ")).toBe(expected);
    });
  },
);

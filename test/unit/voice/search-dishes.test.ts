import { describe, expect, it } from "vitest";
import { createDishSearch } from "@/core/voice/rules/search-dishes";

const dishes = [
  "Kadai Paneer",
  "Paneer Butter Masala",
  "Paneer Tikka",
  "Butter Naan",
  "Chicken Biryani",
  "Chicken 65",
  "Rasmalai",
  "Crème Brûlée",
  "Coke",
].map((name) => ({ name }));
const searchNames = (text: string) => createDishSearch(dishes)(text).map(({ name }) => name);

describe("createDishSearch", () => {
  it("returns the input array for blank text", () => {
    expect(createDishSearch(dishes)("  ")).toBe(dishes);
  });

  it("ranks names that start with the text first", () => {
    expect(searchNames("pan")).toEqual(["Paneer Butter Masala", "Paneer Tikka", "Kadai Paneer"]);
  });

  it("matches only word starts for two letters", () => {
    expect(searchNames("ma")).toEqual(["Paneer Butter Masala"]);
  });

  it.each([
    ["initials", "pbm", "Paneer Butter Masala"],
    ["two initials that start no word", "bn", "Butter Naan"],
    ["another spelling", "panir tika", "Paneer Tikka"],
    ["an unfinished spelling", "biriy", "Chicken Biryani"],
    ["a typing mistake", "biryabi", "Chicken Biryani"],
    ["words in another order", "naan but", "Butter Naan"],
    ["joined words", "butternaan", "Butter Naan"],
    ["a split word", "ras malai", "Rasmalai"],
    ["a number", "65", "Chicken 65"],
    ["Devanagari", "बटर नान", "Butter Naan"],
    ["text without accents", "creme", "Crème Brûlée"],
  ])("finds a dish by %s", (_kind, text, expectedName) => {
    expect(searchNames(text)).toEqual([expectedName]);
  });

  it.each(["cake", "pizza", "???"])("finds nothing for %s", (text) => {
    expect(searchNames(text)).toEqual([]);
  });
});

import type { Page } from "@playwright/test";

/** Records the name of each sound that `page` plays until its next load. Returns a getter for the names. */
export async function recordSounds(page: Page) {
  const soundNames = await page.evaluateHandle(() => {
    const names: string[] = [];
    const playMedia = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      names.push(/sounds\/([a-z]+)/.exec(this.src)?.[1] ?? this.src);
      return playMedia.call(this);
    };
    return names;
  });
  return () => soundNames.jsonValue();
}

/** Replaces the print dialog of each frame that `page` loads with a recorder. */
export async function installFakePrinter(page: Page) {
  const printer = await page.evaluateHandle(() => {
    const state = { isAvailable: true, pages: [] as string[] };
    const replacePrint = ({ target }: Event) => {
      if (!(target instanceof HTMLIFrameElement) || !target.contentWindow) return;
      target.contentWindow.print = () => {
        if (!state.isAvailable) throw new Error("The fake printer is unavailable");
        state.pages.push(target.srcdoc);
      };
    };
    document.addEventListener("load", replacePrint, { capture: true });
    return state;
  });
  return {
    getPages: () => printer.evaluate(({ pages }) => pages),
    setAvailable: (isAvailable: boolean) =>
      printer.evaluate((state, value) => {
        state.isAvailable = value;
      }, isAvailable),
  };
}

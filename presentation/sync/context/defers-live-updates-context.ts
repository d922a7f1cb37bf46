import { createContext } from "react";

/** Components below a `true` value render their live queries' changes after the rest of the screen. */
export const DefersLiveUpdatesContext = createContext(false);

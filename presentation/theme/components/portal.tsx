import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from "react";
import { View } from "react-native";
import { useValueAfterFrame } from "../hooks/use-value-after-frame";
import { tw } from "../lib/tw";

/** Keyed by portal id, in mount order. */
type Portals = ReadonlyMap<string, ReactNode>;

// The context holds only the setter. A changing value would make React search every screen for its consumers.
const SetPortalsContext = createContext<Dispatch<SetStateAction<Portals>>>(() => undefined);

interface LayerProps {
  isCovered: boolean;
  isClosed?: boolean;
  children: ReactNode;
}

function Layer({ isCovered, isClosed, children }: LayerProps): ReactElement {
  return (
    <View
      collapsable={false}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      style={[tw`absolute inset-0`, isClosed && tw`hidden`]}
    >
      {children}
    </View>
  );
}

/** Fills its parent, and draws the content of the portals among `children` above them. TalkBack reaches only the top one. */
export function PortalHost({ children }: { children: ReactNode }): ReactElement {
  const [portals, setPortals] = useState<Portals>(new Map());
  // A closed portal is hidden at once, and unmounted after the frame that shows what closed it.
  const mountedPortals = new Map([...useValueAfterFrame(portals), ...portals]);
  const topPortalId = [...portals.keys()].at(-1);
  return (
    <SetPortalsContext value={setPortals}>
      <Layer isCovered={topPortalId !== undefined}>{children}</Layer>
      {[...mountedPortals].map(([id, content]) => (
        <Layer key={id} isCovered={id !== topPortalId} isClosed={!portals.has(id)}>
          {content}
        </Layer>
      ))}
    </SetPortalsContext>
  );
}

/** Renders `children` in the nearest `PortalHost`, one commit later and in the same frame. */
export function Portal({ children }: { children: ReactNode }): null {
  const id = useId();
  const setPortals = use(SetPortalsContext);
  useLayoutEffect(
    () => setPortals((portals) => new Map(portals).set(id, children)),
    [children, id, setPortals],
  );
  useLayoutEffect(
    () => () => setPortals((portals) => new Map([...portals].filter(([portalId]) => portalId !== id))),
    [id, setPortals],
  );
  return null;
}

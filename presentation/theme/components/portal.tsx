import { partition } from "es-toolkit";
import {
  createContext,
  Fragment,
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
import { tw } from "../lib/tw";

interface PortalProps {
  /** Hides everything beneath the content from TalkBack. Content that is not modal is drawn on top. */
  isModal: boolean;
  children: ReactNode;
}

/** Keyed by portal id, in mount order. */
type Portals = ReadonlyMap<string, PortalProps>;

// The context holds only the setter. A changing value would make React search every screen for its consumers.
const SetPortalsContext = createContext<Dispatch<SetStateAction<Portals>>>(() => undefined);

function Layer({ isCovered, children }: { isCovered: boolean; children: ReactNode }): ReactElement {
  return (
    <View
      collapsable={false}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      style={tw`absolute inset-0`}
    >
      {children}
    </View>
  );
}

/** Fills its parent, and draws the content of the portals among `children` above them. */
export function PortalHost({ children }: { children: ReactNode }): ReactElement {
  const [portals, setPortals] = useState<Portals>(new Map());
  const [modals, overlays] = partition([...portals], ([, { isModal }]) => isModal);
  return (
    <SetPortalsContext value={setPortals}>
      <Layer isCovered={modals.length > 0}>{children}</Layer>
      {modals.map(([id, portal], index) => (
        <Layer key={id} isCovered={index < modals.length - 1}>
          {portal.children}
        </Layer>
      ))}
      {overlays.map(([id, portal]) => (
        <Fragment key={id}>{portal.children}</Fragment>
      ))}
    </SetPortalsContext>
  );
}

/** Renders `children` in the nearest `PortalHost`, one commit later and in the same frame. */
export function Portal({ isModal, children }: PortalProps): null {
  const id = useId();
  const setPortals = use(SetPortalsContext);
  useLayoutEffect(
    () => setPortals((portals) => new Map(portals).set(id, { isModal, children })),
    [children, id, isModal, setPortals],
  );
  useLayoutEffect(
    () => () => setPortals((portals) => new Map([...portals].filter(([portalId]) => portalId !== id))),
    [id, setPortals],
  );
  return null;
}

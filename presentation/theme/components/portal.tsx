import { partition } from "es-toolkit";
import {
  createContext,
  Fragment,
  use,
  useDeferredValue,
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

/** Fills its parent, and draws the content of the portals among `children` above them. */
export function PortalHost({ children }: { children: ReactNode }): ReactElement {
  const [portals, setPortals] = useState<Portals>(new Map());
  // A closed modal is hidden at once, and unmounted after the frame that shows what closed it.
  const mountedPortals = new Map([...useDeferredValue(portals), ...portals]);
  const mountedModals = [...mountedPortals].filter(([, { isModal }]) => isModal);
  const [openModals, overlays] = partition([...portals], ([, { isModal }]) => isModal);
  const topModalId = openModals.at(-1)?.[0];
  return (
    <SetPortalsContext value={setPortals}>
      <Layer isCovered={topModalId !== undefined}>{children}</Layer>
      {mountedModals.map(([id, portal]) => (
        <Layer key={id} isCovered={id !== topModalId} isClosed={!portals.has(id)}>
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

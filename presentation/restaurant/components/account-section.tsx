import type { ReactElement } from "react";
import { SignOutButton } from "@/presentation/auth/components/sign-out-button";
import { useActor } from "@/presentation/shared/hooks/use-restaurant";
import { useAccount } from "@/presentation/sync/context/session-context";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";

export function AccountSection(): ReactElement {
  return (
    <>
      <ListGroup>
        <ListRow icon="person-outline" title={useActor().name} subtitle={useAccount()?.email} />
      </ListGroup>
      <SignOutButton />
    </>
  );
}

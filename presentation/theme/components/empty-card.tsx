import type { ReactElement } from "react";
import { tw } from "../lib/tw";
import { AppText } from "./app-text";
import { Card } from "./card";
import type { IconName } from "./icon";
import { IconTile } from "./icon-tile";

/** The empty state of one section, where a full-screen `EmptyState` would be too large. */
export function EmptyCard({ icon, message }: { icon: IconName; message: string }): ReactElement {
  return (
    <Card style={tw`flex-row items-center`}>
      <IconTile icon={icon} />
      <AppText variant="secondary" color="muted" style={tw`flex-1`}>
        {message}
      </AppText>
    </Card>
  );
}

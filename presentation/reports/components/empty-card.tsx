import type { ReactElement } from "react";
import { AppText } from "@/presentation/theme/components/app-text";
import { Card } from "@/presentation/theme/components/card";
import type { IconName } from "@/presentation/theme/components/icon";
import { IconTile } from "@/presentation/theme/components/icon-tile";
import { tw } from "@/presentation/theme/lib/tw";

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

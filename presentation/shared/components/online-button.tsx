import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "@/presentation/sync/hooks/use-is-online";
import { Button } from "@/presentation/theme/components/button";

/** A button for an action that needs the server. Offline, it is disabled and says why. */
export function OnlineButton(props: ComponentProps<typeof Button>): ReactElement {
  const { t } = useTranslation();
  if (useIsOnline()) return <Button {...props} />;
  return (
    <Button
      {...props}
      disabled
      icon="cloud-offline-outline"
      label={t("actions.needsConnection", { label: props.label })}
    />
  );
}

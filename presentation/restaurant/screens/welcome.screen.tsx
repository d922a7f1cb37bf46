import { Redirect, router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getCurrentMembership } from "@/core/auth/models/account.model";
import { createId } from "@/helpers/adapters/create-id";
import { AuthPage } from "@/presentation/auth/components/auth-page";
import { SignOutButton } from "@/presentation/auth/components/sign-out-button";
import { LoadingScreen } from "@/presentation/auth/screens/loading.screen";
import { useAccount } from "@/presentation/sync/context/session-context";
import { Button } from "@/presentation/theme/components/button";
import { Section } from "@/presentation/theme/components/section";
import { CreateRestaurantForm } from "../components/create-restaurant-form";
import { DeleteAccountButton } from "../components/delete-account-button";
import { RestaurantPicker } from "../components/restaurant-picker";

/** Shows while the user has no current restaurant. */
export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation("restaurant");
  const account = useAccount();
  const [restaurantId] = useState(createId);
  if (!account) return <LoadingScreen status="loading" />;
  if (getCurrentMembership(account)) return <Redirect href="/" />;

  const { email, memberships, hasInactiveMembership } = account;
  if (memberships.length > 0) {
    return (
      <AuthPage title={t("welcome.pickTitle")} message={t("switcher.message")}>
        <RestaurantPicker account={account} />
        <SignOutButton />
      </AuthPage>
    );
  }
  return (
    <AuthPage
      title={t("welcome.noAccessTitle")}
      message={t(hasInactiveMembership ? "welcome.deactivatedMessage" : "welcome.noAccessMessage", { email })}
    >
      {hasInactiveMembership ? (
        <Button
          variant="secondary"
          icon="storefront-outline"
          label={t("create.title")}
          onPress={() => router.navigate("/new-restaurant")}
        />
      ) : (
        <Section title={t("create.title")}>
          <CreateRestaurantForm restaurantId={restaurantId} />
        </Section>
      )}
      <SignOutButton />
      <DeleteAccountButton />
    </AuthPage>
  );
}

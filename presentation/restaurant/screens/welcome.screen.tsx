import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { AuthPage } from "@/presentation/auth/components/auth-page";
import { SignOutButton } from "@/presentation/auth/components/sign-out-button";
import { LoadingScreen } from "@/presentation/auth/screens/loading.screen";
import { useSession } from "@/presentation/sync/context/session-context";
import { Section } from "@/presentation/theme/components/section";
import { CreateRestaurantForm } from "../components/create-restaurant-form";

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation("restaurant");
  const { account, restaurantClient } = useStore(useSession().store);
  if (!account) return <LoadingScreen status="loading" />;
  if (restaurantClient) return <Redirect href="/" />;
  return (
    <AuthPage
      title={t("welcome.noAccessTitle")}
      message={t("welcome.noAccessMessage", { email: account.email })}
    >
      <Section title={t("create.title")}>
        <CreateRestaurantForm />
      </Section>
      <SignOutButton />
    </AuthPage>
  );
}

export { RootLayout as default } from "@/presentation/shell/layouts/root.layout";
export { CrashScreen as ErrorBoundary } from "@/presentation/shell/screens/crash.screen";

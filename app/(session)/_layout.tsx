export { SessionLayout as default } from "@/presentation/shell/layouts/session.layout";

export { FirstTabRedirect as default } from "@/presentation/shell/components/first-tab-redirect";

export { TabsLayout as default } from "@/presentation/shell/layouts/tabs.layout";

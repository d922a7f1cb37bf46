export { HubScreen as default } from "@/presentation/shell/screens/hub.screen";

export { ManageLayout as default } from "@/presentation/shell/layouts/manage.layout";

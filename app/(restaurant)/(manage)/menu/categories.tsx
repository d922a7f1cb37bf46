export { CategoriesScreen as default } from "@/presentation/menu/screens/categories.screen";

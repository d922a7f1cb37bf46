export { SuggestFromPhotoScreen as default } from "@/presentation/photo/screens/suggest-from-photo.screen";

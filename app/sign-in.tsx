export { SignInScreen as default } from "@/presentation/auth/screens/sign-in.screen";

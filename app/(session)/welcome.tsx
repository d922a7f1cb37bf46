export { WelcomeScreen as default } from "@/presentation/restaurant/screens/welcome.screen";

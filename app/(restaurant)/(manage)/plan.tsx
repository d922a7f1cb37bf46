export { PlanScreen as default } from "@/presentation/plan/screens/plan.screen";

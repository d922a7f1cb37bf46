export { QueueScreen as default } from "@/presentation/sync/screens/queue.screen";

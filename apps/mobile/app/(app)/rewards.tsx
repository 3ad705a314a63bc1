export { RewardsScreen as default } from "@/modules/rewards/screens/RewardsScreen";

export { ProfileScreen as default } from "@/modules/profile/screens/ProfileScreen";

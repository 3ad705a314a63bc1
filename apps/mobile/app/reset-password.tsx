export { ResetPasswordScreen as default } from "@/modules/auth/screens/ResetPasswordScreen";

export { ConversationScreen as default } from "@/modules/tutor/screens/ConversationScreen";

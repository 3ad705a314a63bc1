export { ConversationListScreen as default } from "@/modules/tutor/screens/ConversationListScreen";

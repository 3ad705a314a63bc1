export { AssignmentDetailScreen as default } from "@/modules/assignments/screens/AssignmentDetailScreen";

export { AssignmentEditScreen as default } from "@/modules/assignments/screens/AssignmentEditScreen";

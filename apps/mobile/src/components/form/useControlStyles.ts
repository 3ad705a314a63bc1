import { makeStyles, radius, size, space } from "@/theme";

/** The box that text fields and picker fields share. */
export const useControlStyles = makeStyles(({ colors }) => ({
  box: {
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  content: { flex: 1, alignSelf: "stretch", paddingHorizontal: 14, paddingVertical: space.md },
}));

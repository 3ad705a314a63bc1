import type { TextStyle } from "react-native";

// Android does not select among runtime-loaded fonts by fontWeight, so each weight is a family.
export const fontFamily = {
  regular: "Figtree-Regular",
  italic: "Figtree-Italic",
  medium: "Figtree-Medium",
  semibold: "Figtree-SemiBold",
  bold: "Figtree-Bold",
} as const;

export const typography = {
  display: { fontFamily: fontFamily.bold, fontSize: 36, lineHeight: 42, letterSpacing: -0.6 },
  title: { fontFamily: fontFamily.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  subtitle: { fontFamily: fontFamily.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: fontFamily.bold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fontFamily.bold, fontSize: 16, lineHeight: 21 },
  chat: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fontFamily.medium, fontSize: 15, lineHeight: 21 },
  rowTitle: { fontFamily: fontFamily.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamily.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamily.semibold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamily.semibold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

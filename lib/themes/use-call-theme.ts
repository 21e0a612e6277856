export function useCallTheme(_contactId: string | null): {
  textColor: string;
  buttonStyle: "round" | "square";
} {
  return { textColor: "#FFFFFF", buttonStyle: "round" };
}

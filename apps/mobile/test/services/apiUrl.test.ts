import { parseApiUrl } from "@/services/apiUrl";

test.each([undefined, "", "http://api.example.edu", "api.example.edu"])(
  "the address %p is refused",
  (value) => {
    expect(() => parseApiUrl(value)).toThrow("must start with https://");
  },
);

test("surrounding spaces and a trailing slash are removed", () => {
  expect(parseApiUrl(" https://api.example.edu/ ")).toBe("https://api.example.edu");
});

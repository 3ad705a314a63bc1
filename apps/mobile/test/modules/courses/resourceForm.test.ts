import { resourceSchema } from "@/modules/courses/model/resourceForm";

function parseLink(url: string) {
  return resourceSchema.safeParse({ title: "Slides", url, note: "" });
}

test.each([
  ["example.edu/notes", "https://example.edu/notes"],
  ["  www.example.edu ", "https://www.example.edu"],
  ["example.edu:8080?week=2", "https://example.edu:8080?week=2"],
  ["example.edu/go?to=http://other.edu", "https://example.edu/go?to=http://other.edu"],
  ["http://example.edu", "http://example.edu"],
  ["Https://example.edu/Notes", "https://example.edu/Notes"],
  [" ", null],
])("the link %j is saved as %j", (text, expectedUrl) => {
  expect(parseLink(text).data?.url).toBe(expectedUrl);
});

test.each([
  "javascript:alert(1)",
  "ftp://example.edu",
  "mailto:prof@example.edu",
  "prof@example.edu",
  "chapter three",
  "example.edu/my notes",
  "https://",
])("%j is refused as a link", (text) => {
  expect(parseLink(text).error?.issues).toMatchObject([
    { path: ["url"], message: "Enter a web address without spaces, like example.edu/notes." },
  ]);
});

import { HttpError } from "@test/fakeApi/FakeServer";
import { buildClassSession, buildCourse } from "@test/support/builders";
import { fillField, pickDateOrTime, pressButton, pressControl } from "@test/support/interactions";
import { renderApp } from "@test/support/renderApp";
import { runAndSettle } from "@test/support/timers";
import { screen } from "@testing-library/react-native";

const NAME_TAKEN_MESSAGE = "You already have a course with this name.";
const TERM = { startDate: "2026-08-31", endDate: "2026-12-11" };
const course = buildCourse({ name: "Biology 101", color: "#24529B", ...TERM });
const lecture = buildClassSession({ courseId: course.id, ...TERM });
const rows = { courses: [course], sessions: [lecture] };

describe("a new course", () => {
  function renderNewCourse() {
    return renderApp({ url: "/course/new", rows });
  }

  test("takes the least used colour", async () => {
    await renderNewCourse();

    expect(screen.getByRole("radio", { name: "Rose" })).toBeChecked();
  });

  test("opens after it is saved", async () => {
    await renderNewCourse();
    await fillField("Course name", "Chemistry");

    await pressButton("Save");

    expect(screen.getByRole("heading", { name: "Chemistry" })).toBeOnTheScreen();
  });

  test("is saved with its class time, for 16 weeks from this Monday", async () => {
    const { api } = await renderApp({ url: "/course/new" });
    await fillField("Course name", "Chemistry");
    await pressButton("Add a class time");
    await pressControl("checkbox", "Thursday");
    await pressControl("checkbox", "Tuesday");
    await pressControl("radio", "Every other week");
    await pressButton("Done");

    await pressButton("Save");

    const { courses, sessions } = api.account.planner;
    expect(sessions).toMatchObject([
      {
        courseId: courses[0]?.id,
        weekdays: [2, 4],
        intervalWeeks: 2,
        startDate: "2026-10-05",
        endDate: "2027-01-25",
      },
    ]);
  });

  test("is refused on the device when its name is taken", async () => {
    const { api } = await renderNewCourse();
    await fillField("Course name", " biology 101 ");

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(NAME_TAKEN_MESSAGE);
    expect(api.listRequests("POST /courses")).toEqual([]);
  });

  test("shows the server's refusal of its name", async () => {
    const { api } = await renderNewCourse();
    const fieldErrors = [
      { field: "name", code: "course_name_taken", message: "name is not unique" },
    ];
    api.failNextRequest("POST /courses", new HttpError(409, "course_name_taken", { fieldErrors }));
    await fillField("Course name", "Chemistry");

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(NAME_TAKEN_MESSAGE);
  });
});

describe("an edited course", () => {
  async function openEditor() {
    const app = await renderApp({ url: `/course/${course.id}`, rows });
    await pressButton("Course menu");
    await pressButton("Edit course");
    return app;
  }

  test("sends nothing when it is saved untouched", async () => {
    const { api } = await openEditor();

    await pressButton("Save");

    expect(api.requests.filter(({ route }) => route.startsWith("PATCH"))).toEqual([]);
  });

  test("keeps a field that another device changed while the form was open", async () => {
    const { api } = await openEditor();
    await fillField("Instructor", "Dr. Osei");
    await runAndSettle(() => api.account.saveRows({ courses: [{ ...course, term: "Fall" }] }));

    await pressButton("Save");

    expect(api.account.planner.courses).toMatchObject([{ instructor: "Dr. Osei", term: "Fall" }]);
  });

  test("extends the class times that ended with it", async () => {
    const { api } = await openEditor();
    await pickDateOrTime("Last day", "2026-12-18");

    await pressButton("Save");

    expect(api.account.planner.sessions).toMatchObject([{ endDate: "2026-12-18" }]);
  });

  test("loses a class time that was deleted in the form", async () => {
    const { api } = await openEditor();
    await pressButton("Lecture");
    await pressButton("Delete class time");
    await pressButton("Delete");

    await pressButton("Save");

    expect(api.account.planner.sessions).toEqual([]);
  });

  test("asks before its changes are discarded", async () => {
    await openEditor();
    await fillField("Instructor", "Dr. Osei");

    await pressButton("Back");

    expect(screen.getByRole("heading", { name: "Discard your changes?" })).toBeOnTheScreen();
  });
});

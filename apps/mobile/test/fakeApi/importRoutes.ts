import type * as api from "@/api/generated";
import { findRow } from "@/sync/model/planner";

import {
  buildAssignment,
  buildClassSession,
  buildCourse,
  buildCourseModule,
  buildResource,
} from "../support/builders";
import { buildExtractedAssignment, buildImport, buildSyllabus } from "../support/importBuilders";
import type { FakeAccount } from "./FakeAccount";
import { type FakeServer, HttpError } from "./FakeServer";
import { getStoredRow } from "./plannerRoutes";

export const EXTRACTION_DELAY_MS = 1000;

export interface ImportScript {
  pendingById: Map<string, api.SyllabusImport>;
  /** What each job becomes after `EXTRACTION_DELAY_MS`. */
  jobResult: Partial<api.SyllabusImport>;
  sendsFrames: boolean;
  addImport: (overrides: Partial<api.SyllabusImport>) => api.SyllabusImport;
}

export function addImportRoutes(server: FakeServer): ImportScript {
  const pendingById = new Map<string, api.SyllabusImport>();
  const extracted = buildSyllabus({ assignments: [buildExtractedAssignment()] });
  const script: ImportScript = {
    pendingById,
    jobResult: { status: "ready", extracted },
    sendsFrames: true,
    addImport,
  };

  function addImport(overrides: Partial<api.SyllabusImport>): api.SyllabusImport {
    const syllabusImport = buildImport(overrides);
    pendingById.set(syllabusImport.id, syllabusImport);
    return syllabusImport;
  }

  function getImport(id: string | undefined): api.SyllabusImport {
    if (!pendingById.has(id!)) {
      throw new HttpError(404, "not_found");
    }
    return pendingById.get(id!)!;
  }

  function startJob(account: FakeAccount, overrides: Partial<api.SyllabusImport>) {
    const queuedImport = addImport(overrides);
    setTimeout(() => {
      addImport({ ...queuedImport, ...script.jobResult });
      if (script.sendsFrames) {
        account.frames.emit({ type: "import_changed", importId: queuedImport.id });
      }
    }, EXTRACTION_DELAY_MS);
    return queuedImport;
  }

  server.addRoute<api.ListImportsData, api.SyllabusImportSummary[]>("GET /imports", () => [
    ...pendingById.values(),
  ]);
  server.addRoute<api.GetImportData, api.SyllabusImport>("GET /imports/{id}", ({ path }) =>
    getImport(path.id),
  );
  server.addRoute<api.CreateImportData, api.SyllabusImport>("POST /imports", (_, account) =>
    startJob(account, {}),
  );
  server.addRoute<api.RetryImportData, api.SyllabusImport>(
    "POST /imports/{id}/retry",
    ({ path }, account) => startJob(account, { id: getImport(path.id).id }),
  );
  server.addRoute<api.DiscardImportData, void>("DELETE /imports/{id}", ({ path }) => {
    pendingById.delete(getImport(path.id).id);
  });
  server.addRoute<api.SaveImportData, api.Course>(
    "POST /imports/{id}/save",
    ({ path, body }, account) => {
      pendingById.delete(path.id!);
      account.frames.emit({ type: "import_changed", importId: path.id! });
      return saveItems(account, body);
    },
  );
  return script;
}

function saveItems(account: FakeAccount, body: api.ImportSave): api.Course {
  const { courseId, sessions = [], assignments = [], modules = [], resources = [] } = body;
  const course = buildCourse({
    ...findRow(account.planner, "courses", courseId),
    ...body.newCourse,
    ...body.courseDetails,
    id: courseId,
  });
  const movedAssignments = (body.movedAssignments ?? []).map((move) => ({
    ...getStoredRow(account, "assignments", move.id),
    ...move,
  }));
  const newAssignments = assignments.map(({ isDone, ...item }) =>
    buildAssignment({ ...item, courseId, status: isDone ? "done" : "open" }),
  );
  account.saveRows({
    courses: [course],
    sessions: sessions.map((item) => buildClassSession({ ...item, courseId })),
    assignments: [...newAssignments, ...movedAssignments],
    modules: modules.map((item) => buildCourseModule({ ...item, courseId })),
    resources: resources.map((item) => buildResource({ ...item, courseId })),
  });
  return course;
}

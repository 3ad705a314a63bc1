import type { AxiosResponse } from "axios";

import type { ApiClient } from "@/api/createApiClient";
import * as api from "@/api/generated";

import type { CreateMutation, NewRowFields, RowChanges, UpdateMutation } from "../model/mutation";
import type { QueuedMutation } from "../model/queuedMutation";

const REVISION_HEADER = "sync-revision";

type Operation<Options> = (options: Options & { client: ApiClient }) => Promise<AxiosResponse>;

interface RowOperations<Type extends api.ResourceType> {
  create: Operation<{ body: NewRowFields<Type> & { id: string; updatedAt: string } }>;
  update: Operation<{ path: { id: string }; body: RowChanges<Type> & { updatedAt: string } }>;
  delete: Operation<{ path: { id: string } }>;
}

const OPERATIONS: { [Type in api.ResourceType]: RowOperations<Type> } = {
  courses: { create: api.createCourse, update: api.updateCourse, delete: api.deleteCourse },
  sessions: {
    create: api.createClassSession,
    update: api.updateClassSession,
    delete: api.deleteClassSession,
  },
  assignments: {
    create: api.createAssignment,
    update: api.updateAssignment,
    delete: api.deleteAssignment,
  },
  modules: {
    create: api.createCourseModule,
    update: api.updateCourseModule,
    delete: api.deleteCourseModule,
  },
  resources: { create: api.createResource, update: api.updateResource, delete: api.deleteResource },
  events: {
    create: api.createCalendarEvent,
    update: api.updateCalendarEvent,
    delete: api.deleteCalendarEvent,
  },
};

/** Sends `entry`, and returns the revision in which the server committed it. */
export async function sendMutation(client: ApiClient, entry: QueuedMutation): Promise<number> {
  const response = await sendRequest(client, entry);
  return Number(response.headers[REVISION_HEADER]);
}

function sendRequest(
  client: ApiClient,
  { mutation, updatedAt }: QueuedMutation,
): Promise<AxiosResponse> {
  const path = { id: mutation.rowId };
  switch (mutation.kind) {
    case "create":
      return sendCreate(client, mutation, updatedAt);
    case "update":
      return sendUpdate(client, mutation, updatedAt);
    case "delete":
      return OPERATIONS[mutation.type].delete({ client, path });
    case "setStatus": {
      const { status, completedAt } = mutation.fields;
      return status === "done"
        ? api.completeAssignment({ client, path, body: { completedAt, updatedAt } })
        : api.reopenAssignment({ client, path, body: { updatedAt } });
    }
    case "setSkippedDate": {
      const skippedDates = { [mutation.fields.date]: mutation.fields.isSkipped };
      return api.updateClassSession({ client, path, body: { skippedDates, updatedAt } });
    }
    case "setLeadHours":
      return api.updateProfile({ client, body: { reminderLeadHours: mutation.fields, updatedAt } });
    case "updateProfile":
      return api.updateProfile({ client, body: { ...mutation.fields, updatedAt } });
  }
}

function sendCreate<Type extends api.ResourceType>(
  client: ApiClient,
  { type, rowId, fields }: CreateMutation<Type>,
  updatedAt: string,
): Promise<AxiosResponse> {
  return OPERATIONS[type].create({ client, body: { ...fields, id: rowId, updatedAt } });
}

function sendUpdate<Type extends api.ResourceType>(
  client: ApiClient,
  { type, rowId, fields }: UpdateMutation<Type>,
  updatedAt: string,
): Promise<AxiosResponse> {
  return OPERATIONS[type].update({ client, path: { id: rowId }, body: { ...fields, updatedAt } });
}

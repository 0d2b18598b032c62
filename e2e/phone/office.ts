// The server's side of a phone test. environment.js runs it on Node's own globals.
import { seedDemo } from '../../server/demo/seed-demo';
import { issueCodeInPerson } from '../../server/features/auth';
import { beginWork } from '../../server/services/work';
import { plainJpeg } from '../../server/testing/test-photo';
import { startTestServer } from '../../server/testing/test-server';

export { WebSocket as Socket } from 'ws';
export { messagesIn, say, startThread } from '../../server/client/chat';
export { addChecklist } from '../../server/testing/test-checklists';
export { punchAt } from '../../server/testing/test-time';

export { startTestServer };

/** A test server that holds the demo's company. */
export async function startDemoServer() {
  const server = await startTestServer();
  await seedDemo(server.platform.settings, Date.now());
  return server;
}

export const signInLinkOf = async (server, { id }) =>
  (await issueCodeInPerson(beginWork(server.platform), id)).link;

async function formOf(parts) {
  const form = new FormData();
  for (const { fieldName, string, name, type } of parts) {
    if (string === undefined) {
      form.append(fieldName, new Blob([await plainJpeg()], { type }), name);
    } else {
      form.append(fieldName, string);
    }
  }
  return form;
}

/** Sends a request as React Native hands it to the system. Any file is one plain JPEG. */
export async function send({ method, url, headers, data }) {
  const sent = new Headers(headers);
  if (data.formData) {
    sent.delete('content-type');
  }
  const response = await fetch(url, {
    method,
    headers: sent,
    body: data.formData ? await formOf(data.formData) : data.string,
  });
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    text: await response.text(),
  };
}

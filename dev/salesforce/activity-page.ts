import escapeHtml from 'escape-html';
import express, { Router } from 'express';

import type { FieldValue, OrgData, SalesforceRecord } from './org-data';

const STYLES = `
  :root { color-scheme: light dark; --muted: light-dark(#5d626c, #a9adb6); }
  * { box-sizing: border-box; margin: 0; overflow-wrap: anywhere; }
  body {
    max-width: 760px; margin: auto; padding: 32px 20px; font: 15px/22px Inter, system-ui, sans-serif;
    color: light-dark(#111216, #ecedf0); background: light-dark(#fff, #0a0a0c);
  }
  h1 { font-size: 28px; line-height: 40px; }
  h2, h3 { font-size: 16px; }
  p { color: var(--muted); font-size: 13px; }
  header { padding-bottom: 20px; }
  section { padding: 14px 0; border-top: 1px solid light-dark(#e6e6eb, #26272c); }
  article { margin-top: 12px; padding: 16px; border-radius: 16px; background: light-dark(#f2f2f5, #1c1d21); }
  pre { margin-top: 12px; font: inherit; white-space: pre-wrap; }
`;

function formatValues(...values: (FieldValue | undefined)[]): string {
  return escapeHtml(values.filter(Boolean).join(' · '));
}

/** Returns each Task, newest first, with its owner's name. */
function listTasks({ records }: OrgData): SalesforceRecord[] {
  return records.Task.map((task) => ({
    ...task,
    'Owner.Name': records.User.find(({ Id }) => Id === task.OwnerId)?.Name ?? null,
  })).reverse();
}

function renderTask(task: SalesforceRecord): string {
  return `<article><h3>${formatValues(task.Subject)}</h3>
    <p>${formatValues(task.Status, task.ActivityDate, task['Owner.Name'])}</p>
    <pre>${formatValues(task.Description)}</pre></article>`;
}

function renderPage(data: OrgData): string {
  const tasks = listTasks(data);
  const sections = data.records.Contact.map((contact) => ({
    contact,
    activities: tasks.filter(({ WhoId }) => WhoId === contact.Id),
  }))
    .sort((first, second) => second.activities.length - first.activities.length)
    .map(
      ({ contact, activities }) => `<section><h2>${formatValues(contact.Name)}</h2>
        <p>${formatValues(contact['Account.Name'], contact.Email, !activities.length && 'No activities')}</p>
        ${activities.map(renderTask).join('')}</section>`,
    );
  return `<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta http-equiv="refresh" content="5">
  <title>Salesforce stand-in</title>
  <style>${STYLES}</style>
</head>
<body>
  <header><h1>Contacts</h1><p>Salesforce stand-in. Meetings appear here as they are logged.</p></header>
  <main>${sections.join('')}</main>
</body>
</html>`;
}

/** Serves the contacts' activities as a page and as JSON, and lets a browser test set faults. */
export function createPageRouter(data: OrgData): Router {
  return Router()
    .get('/', (_request, response) => {
      response.send(renderPage(data));
    })
    .get('/tasks', (_request, response) => {
      response.json(listTasks(data));
    })
    .put('/faults', express.json(), (request, response) => {
      data.faults = request.body ?? {};
      response.sendStatus(204);
    });
}

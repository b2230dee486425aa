import assert from 'node:assert/strict';

import { listManifestFiles, type MediaFile } from '@deckroam/domain';

import type { Workspace } from '@/lib/workspace';

import type { FakeServer } from '../fake-server';
import { createOwnedText, type Model } from './model';
import type { SimulatedDevice } from './simulated-device';

/** Each confirmed Session, email and message has one record, and no submission has two. */
export function assertExactlyOneRecord(server: FakeServer, model: Model): void {
  const records = [
    ...server.listRecords('sessions').map(({ notes, userId }) => ({ text: notes, userId })),
    ...server.listRecords('emailSends').map(({ subject, userId }) => ({ text: subject, userId })),
    ...server.listRecords('messages').map(({ text, senderId }) => ({ text, userId: senderId })),
  ];
  const recordedTexts = new Set<string>();
  for (const { text, userId } of records) {
    assert(model.submittedTexts.has(text), `record "${text}" was never submitted`);
    assert(text.endsWith(userId), `record "${text}" has userId ${userId}`);
    assert(!recordedTexts.has(text), `"${text}" has more than one record`);
    recordedTexts.add(text);
  }
  for (const text of model.confirmedTexts) {
    assert(recordedTexts.has(text), `"${text}" was confirmed and has no record`);
  }
}

/** The app never offers a confirmed message or Session for a second submission. */
export function assertNoResubmission({ chat, recorder, context }: Workspace, model: Model): void {
  for (const { text } of chat.drafts.store.getState().values()) {
    assert(!model.confirmedTexts.has(text), `sent message "${text}" is a draft again`);
  }
  const session = recorder.session.get();
  if (!session) return;
  const text = createOwnedText(context.profile.getState().user.id, `Session ${session.id}`);
  assert(!model.confirmedTexts.has(text), `finished Session ${session.id} is running again`);
}

/** Every file of each installed version, and of the running Session, has the published bytes. */
export function assertVersionsAreComplete(device: SimulatedDevice, workspace: Workspace): void {
  const { downloads, recorder } = workspace;
  const { media } = device.server;
  function assertComplete(manifest: MediaFile, description: string) {
    for (const file of [manifest, ...listManifestFiles(media.readManifest(manifest))]) {
      const bytes = device.readUri(downloads.directory.getUri(file));
      assert(
        bytes && media.objects.get(file.sha256)?.equals(bytes),
        `file ${file.sha256} of ${description} is ${bytes ? 'corrupt' : 'missing'}`,
      );
    }
  }
  for (const { manifest, itemId, version, localPath } of downloads.installed.listValues()) {
    assertComplete(manifest, `${itemId} version ${version}`);
    assert(device.files.has(localPath), `no file exists at localPath ${localPath}`);
  }
  const session = recorder.session.get();
  if (session) assertComplete(session.manifest, `running Session ${session.id}`);
}

/** Nothing that the screens read mentions another user of the phone. */
export function assertUserIsolation(workspace: Workspace, model: Model): void {
  const { chat, context } = workspace;
  const userId = context.profile.getState().user.id;
  const visibleData = {
    queue: workspace.queue.items.listValues(),
    runningSession: workspace.recorder.session.get(),
    sessions: workspace.sessions.listRecords(),
    emails: workspace.emails.listRecords(),
    catalogue: workspace.catalogue.state.get(),
    installed: workspace.downloads.installed.listValues(),
    conversations: chat.conversations.state.get(),
    outbox: chat.outbox.store.getState(),
    drafts: [...chat.drafts.store.getState()],
  };
  for (const [name, value] of Object.entries(visibleData)) {
    const json = JSON.stringify(value);
    const otherId = model.userIds.find((id) => id !== userId && json.includes(id));
    assert(!otherId, `${name} of ${userId} holds data of ${otherId}`);
  }
}

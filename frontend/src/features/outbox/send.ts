import type { Api } from '../../api/api';
import { codeOf, Failure, isRefusal } from '../../api/failure';
import type { KeptFiles } from '../../services/kept-files';
import type { Outbox } from './outbox';
import { attachmentOf, kindOf, withoutHeldUp, type Attachment, type QueuedWrite } from './queued-write';

interface Sending {
  api: Api;
  files: KeptFiles;
  outbox: Outbox;
}

function sendRequest(
  { api }: Sending,
  write: QueuedWrite,
  media: Record<string, string> = {},
): Promise<void> {
  const kind = kindOf(write);
  const { method, url, data } = kind.request(write.input);
  // The server knows a repeated create by its record's id.
  const headers = kind.creates ? undefined : { 'Idempotency-Key': write.key };
  return api({ method, url, headers, data: { ...data, ...media } });
}

async function upload(
  { api, files, outbox }: Sending,
  write: QueuedWrite,
  fileName: string,
): Promise<string> {
  if (!(await files.list()).includes(fileName)) throw new Failure('file-lost');
  const { path } = await api<{ path: string }>({
    method: 'POST',
    url: '/media',
    data: await files.toForm(fileName),
    headers: { 'Content-Type': 'multipart/form-data' },
  });
  await outbox.advance(write, { uploadedPath: path });
  return path;
}

async function sendWithFile(
  sending: Sending,
  write: QueuedWrite,
  { field, fileName }: Attachment,
): Promise<void> {
  if (write.uploadedPath) {
    try {
      return await sendRequest(sending, write, { [field]: write.uploadedPath });
    } catch (error) {
      // The server sweeps an upload that has waited a day for its record.
      if (codeOf(error) !== 'media-missing') throw error;
    }
  }
  await sendRequest(sending, write, { [field]: await upload(sending, write, fileName) });
}

/** Marks the write as sent, or sets it aside as refused. Rejects on a failure that may pass, and leaves it waiting. */
export async function sendWrite(sending: Sending, write: QueuedWrite): Promise<void> {
  const attachment = attachmentOf(write);
  try {
    await (attachment ? sendWithFile(sending, write, attachment) : sendRequest(sending, write));
    await sending.outbox.advance(write, { state: 'sent' });
  } catch (error) {
    // An app that is suspended just after an upload can find even that one swept.
    const isSwept = attachment && codeOf(error) === 'media-missing';
    if (isSwept || !isRefusal(error)) throw error;
    await sending.outbox.advance(write, { state: 'refused', reason: codeOf(error) });
  }
}

export function nextToSend(outbox: QueuedWrite[]): QueuedWrite | undefined {
  return withoutHeldUp(outbox).find((write) => write.state === 'waiting');
}

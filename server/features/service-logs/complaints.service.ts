import type {
  Message,
  WorkUpdate,
} from '../../../core/contract/messages.contract';
import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf } from '../../../core/contract/route';
import type {
  Complaint,
  ComplaintCase,
  serviceLogsRoutes as routes,
} from '../../../core/contract/service-logs.contract';
import { toIso } from '../../../core/rules/durations';
import { managers, markChanged } from '../../services/events/audience';
import { when } from '../../services/happenings';
import { found, type Caller, type CompanyScope } from '../../services/work';
import { lockSite, selectAreas } from '../areas';
import { addOneOff, cancelOneOff } from '../checklists';
import {
  customerIdOfMessage,
  postWorkUpdate,
  readMessage,
  withdrawWorkUpdate,
} from '../messages';
import { selectUsers } from '../people';
import { requireOpenSite, selectSite } from '../sites';
import {
  insertComplaint,
  selectComplaints,
  updateComplaint,
  type ComplaintWithItem,
} from './complaints.queries';
import type { ComplaintRow } from './service-logs.tables';

type Standing = Pick<ComplaintRow, 'status' | 'at' | 'photoUrl'>;

function toUpdate({ status, at, place }: ComplaintRow): WorkUpdate {
  return { status, place, at: at === null ? null : toIso(at) };
}

function toComplaint(row: ComplaintWithItem): Complaint {
  const { id, messageId, siteId, areaId, text, photoUrl, visitId } = row;
  return {
    ...toUpdate(row),
    ...{ id, messageId, siteId, areaId, text, photoUrl, visitId },
  };
}

async function readClientMessage(
  caller: Caller,
  id: string,
): Promise<{ message: Message; customerId: string }> {
  const { message, customerId } = await readMessage(caller, id);
  if (!customerId || message.senderRole !== 'client') {
    throw new Refusal('not_a_client_message');
  }
  return { message, customerId };
}

async function tellThread(
  scope: CompanyScope,
  row: ComplaintRow,
  senderId: string,
): Promise<void> {
  const { id, name, role } = found((await selectUsers(scope, [senderId]))[0]);
  const update = await postWorkUpdate(scope, {
    replyToId: row.messageId,
    sender: { id, name, role },
    update: toUpdate(row),
    photoUrl: row.photoUrl,
  });
  await updateComplaint(scope, row.id, { updateId: update.id });
}

/** Not once the contact who asked has taken the thread to another customer. */
async function isThreadOfSite(
  scope: CompanyScope,
  { messageId, siteId }: ComplaintWithItem,
): Promise<boolean> {
  const { customerId } = found(await selectSite(scope, siteId));
  return customerId === (await customerIdOfMessage(scope, messageId));
}

/** Tells the thread where the work stands, unless that is what it was last told. */
export async function report(
  scope: CompanyScope,
  id: string,
  {
    status,
    at = null,
    photoUrl = null,
  }: Pick<Standing, 'status'> & Partial<Standing>,
  senderId?: string,
): Promise<void> {
  const [row] = await selectComplaints(scope, 'id', id);
  if (
    row &&
    (row.status !== status || row.at !== at || row.photoUrl !== photoUrl)
  ) {
    if (row.status === 'done' && row.updateId) {
      await withdrawWorkUpdate(scope, row.updateId);
    }
    const standing = { status, at, photoUrl };
    await updateComplaint(scope, id, { ...standing, updateId: null });
    markChanged(scope, managers, 'service-logs');
    if (status === 'cancelled' || (await isThreadOfSite(scope, row))) {
      await tellThread(
        scope,
        { ...row, ...standing },
        senderId ?? row.managerId,
      );
    }
  }
}

export async function getComplaint(
  caller: Caller,
  id: string,
): Promise<Complaint> {
  return toComplaint(found((await selectComplaints(caller, 'id', id))[0]));
}

export async function getComplaintCase(
  caller: Caller,
  messageId: string,
): Promise<ComplaintCase> {
  const request = await readClientMessage(caller, messageId);
  const rows = await selectComplaints(caller, 'messageId', messageId);
  return { ...request, items: rows.map(toComplaint), nextCursor: null };
}

export async function createComplaint(
  caller: Caller,
  id: string,
  body: BodyOf<typeof routes.createComplaint>,
): Promise<Complaint> {
  const { messageId, siteId, areaId = null, text, textEs, instructions } = body;
  const { message, customerId } = await readClientMessage(caller, messageId);
  const site = await requireOpenSite(caller, siteId);
  if (site.customerId !== customerId) {
    throw new Refusal('site_of_other_customer', { field: 'siteId' });
  }
  const { nextShiftAt } = await addOneOff(caller, {
    id,
    siteId,
    areaId,
    text,
    textEs,
    instructions,
    requestPhotoUrl: body.withPhoto ? message.photoUrl : null,
    photoRequired: true,
  });
  const [area] = await selectAreas(caller, [areaId]);
  const row: ComplaintRow = {
    id,
    companyId: caller.companyId,
    messageId,
    managerId: caller.userId,
    place: area ? `${area.name}, ${site.name}` : site.name,
    status: 'scheduled',
    at: nextShiftAt,
    photoUrl: null,
    updateId: null,
  };
  await insertComplaint(caller, row);
  await tellThread(caller, row, caller.userId);
  markChanged(caller, managers, 'service-logs');
  return getComplaint(caller, id);
}

export async function cancelComplaint(
  caller: Caller,
  id: string,
): Promise<Complaint> {
  await lockSite(caller, (await getComplaint(caller, id)).siteId);
  if ((await getComplaint(caller, id)).status === 'done') {
    throw new Refusal('complaint_already_done');
  }
  await cancelOneOff(caller, id);
  await report(caller, id, { status: 'cancelled' }, caller.userId);
  return getComplaint(caller, id);
}

export const complaintReactions = [
  when('oneOffDone', (scope, { itemId, doneAt, photoUrl, userId }) =>
    report(scope, itemId, { status: 'done', at: doneAt, photoUrl }, userId),
  ),
  when('oneOffUndone', (scope, { itemId }) =>
    report(scope, itemId, { status: 'scheduled' }),
  ),
  when('oneOffCarriedOver', (scope, { itemId, nextShiftAt }) =>
    report(scope, itemId, { status: 'carried_over', at: nextShiftAt }),
  ),
];

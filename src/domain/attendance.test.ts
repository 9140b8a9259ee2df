import { createAttendance, createEvent, createUser } from '../../dev/testing/factories';
import { createPlanRunner } from '../../dev/testing/planRunner';
import {
  countAttendance,
  listRoster,
  planLeadMark,
  planMarkRestPresent,
  planSelfCheckIn,
} from './attendance';
import type { Attendance, User } from './records';

const lead = createUser({ id: 'lead', name: 'Ana Ribeiro', role: 'lead' });
const otherLead = createUser({ id: 'other-lead', name: 'Lee Park', role: 'lead' });
const rigger = createUser({ id: 'rigger', name: 'Jo Marsh', role: 'crew' });
const driver = createUser({ id: 'driver', name: 'Tom Kell', role: 'crew' });
const event = createEvent({ crewIds: [driver.id, lead.id, rigger.id] });

function createRunner(user: User, attendance: Attendance[] = []) {
  return createPlanRunner({ events: [event], crew: [lead, otherLead, rigger, driver], attendance }, user);
}

describe('planSelfCheckIn', () => {
  it('marks a crew member present', () => {
    const runner = createRunner(rigger);
    runner.runAction((context) => planSelfCheckIn(context, event.id));
    expect(runner.view.getAttendance(event.id, rigger.id)).toMatchObject({
      status: 'present',
      markedBy: rigger.id,
    });
  });

  it('refuses a user who is not on the crew', () => {
    const result = createRunner(otherLead).runAction((context) => planSelfCheckIn(context, event.id));
    expect(result.kind).toBe('notPermitted');
  });

  it("writes nothing over a lead's mark", () => {
    const runner = createRunner(rigger, [
      createAttendance({ userId: rigger.id, status: 'absent', isMarkedByLead: true }),
    ]);
    runner.runAction((context) => planSelfCheckIn(context, event.id));
    expect(runner.operations).toEqual([]);
  });
});

describe('planLeadMark', () => {
  it.each([
    ['a crew member', rigger, driver],
    ['a lead of another crew', otherLead, driver],
    ['a mark for someone outside the crew', lead, otherLead],
  ])('refuses %s', (_name, user, markedUser) => {
    const result = createRunner(user).runAction((context) =>
      planLeadMark(context, event.id, markedUser.id, 'late'),
    );
    expect(result.kind).toBe('notPermitted');
  });

  it('replaces a mark from a phone whose clock is ahead', () => {
    const futureMark = createAttendance({
      userId: rigger.id,
      isMarkedByLead: true,
      at: '2027-03-13T09:02:00.000Z',
    });
    const runner = createRunner(lead, [futureMark]);
    runner.runAction((context) => planLeadMark(context, event.id, rigger.id, 'late'));
    expect(runner.view.getAttendance(event.id, rigger.id)?.status).toBe('late');
  });

  it('writes a repeated mark once', () => {
    const runner = createRunner(lead);
    runner.runAction((context) => planLeadMark(context, event.id, rigger.id, 'late'));
    runner.runAction((context) => planLeadMark(context, event.id, rigger.id, 'late'));
    expect(runner.operations).toHaveLength(1);
  });
});

describe('planMarkRestPresent', () => {
  it('marks only those without a mark', () => {
    const runner = createRunner(lead, [createAttendance({ userId: rigger.id, status: 'absent' })]);
    runner.runAction((context) => planMarkRestPresent(context, event.id));
    expect(countAttendance(listRoster(runner.view, event))).toEqual({
      present: 2,
      late: 0,
      absent: 1,
      unmarked: 0,
    });
  });

  it('refuses a crew member', () => {
    expect(createRunner(rigger).runAction((context) => planMarkRestPresent(context, event.id)).kind).toBe(
      'notPermitted',
    );
  });
});

import { createEvent, createLine, createView } from '../../dev/testing/factories';
import {
  getDefaultScope,
  getEventProgress,
  getEventStatus,
  getOpeningStage,
  listEventsInScope,
  listEventsOnDay,
} from './agenda';
import { countStages } from './progress';
import type { Event, LineStage } from './records';

function createLocalEvent(id: string, start: string, end: string): Event {
  return createEvent({ id, startAt: new Date(start).toISOString(), endAt: new Date(end).toISOString() });
}

it.each([
  ['warehouse', ['mine', 'other']],
  ['crew', ['mine']],
  ['lead', ['mine']],
] as const)('starts the role %s on the events %j', (role, expectedIds) => {
  const view = createView({
    events: [createEvent({ id: 'mine', crewIds: ['user-1'] }), createEvent({ id: 'other' })],
  });
  const events = listEventsInScope(view, getDefaultScope(role), 'user-1');
  expect(events.map(({ id }) => id).sort()).toEqual(expectedIds);
});

it.each([
  ['2027-03-12', []],
  ['2027-03-13', ['until-midnight', 'overnight']],
  ['2027-03-14', ['overnight']],
  ['2027-03-15', []],
])('lists the events that overlap %s by start time', (date, expectedIds) => {
  const events = [
    createLocalEvent('overnight', '2027-03-13T22:00', '2027-03-14T04:00'),
    createLocalEvent('until-midnight', '2027-03-13T18:00', '2027-03-14T00:00'),
  ];
  expect(listEventsOnDay(events, date).map(({ id }) => id)).toEqual(expectedIds);
});

it.each([
  ['planned', '18:59', 'planned'],
  ['planned', '19:00', 'in_progress'],
  ['in_progress', '12:00', 'in_progress'],
  ['in_progress', '23:00', 'done'],
  ['done', '20:00', 'done'],
] as const)('shows a %s event at %s as %s', (status, time, expectedStatus) => {
  expect(getEventStatus(createEvent({ status }), Date.parse(`2027-03-13T${time}Z`))).toBe(expectedStatus);
});

it.each<[Event['status'], LineStage[], string, number]>([
  ['planned', [], 'pick', 0],
  ['planned', ['pending', 'picked', 'loaded'], 'pick', 2],
  ['planned', ['picked', 'loaded'], 'load', 1],
  ['in_progress', ['pending', 'loaded'], 'load', 1],
  ['in_progress', ['loaded', 'returned'], 'return', 1],
  ['done', ['loaded', 'loaded'], 'return', 0],
])('reports the progress of a %s event with lines %j', (status, stages, stage, doneCount) => {
  const lines = stages.map((lineStage) => createLine({ stage: lineStage }));
  expect(getEventProgress(lines, status)).toMatchObject({ stage, doneCount, totalCount: stages.length });
});

it.each<[Event['status'], LineStage[], string]>([
  ['in_progress', ['loaded', 'loaded'], 'load'],
  ['done', ['pending', 'loaded'], 'return'],
  ['done', ['pending', 'picked'], 'pick'],
])('opens the check of a %s event with lines %j on %s', (status, stages, expectedStage) => {
  const counts = countStages(stages.map((stage) => createLine({ stage })));
  expect(getOpeningStage(counts, status)).toBe(expectedStage);
});

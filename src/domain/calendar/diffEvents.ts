import { groupByKey } from '../groupByKey';
import { type EventFields, getDateRuleKey, getEventKey } from './event';

export interface EventChange {
  before: EventFields;
  after: EventFields;
}

export interface EventDiff {
  added: EventFields[];
  changed: EventChange[];
  removed: EventFields[];
  unchangedCount: number;
}

/** Pairs events with equal keys, and returns the pairs and what is left of each list. */
function pairEvents(
  lists: { before: EventFields[]; after: EventFields[] },
  getKey: (event: EventFields) => string,
) {
  const candidatesByKey = groupByKey(lists.before, getKey);
  const pairs: EventChange[] = [];
  const unpairedEvents: EventFields[] = [];
  for (const after of lists.after) {
    const before = candidatesByKey.get(getKey(after))?.shift();
    if (before) pairs.push({ before, after });
    else unpairedEvents.push(after);
  }
  return { pairs, before: [...candidatesByKey.values()].flat(), after: unpairedEvents };
}

/** A device stores no ids, so an event counts as changed if it kept its name or its start. */
export function diffEvents(before: EventFields[], after: EventFields[]): EventDiff {
  const identical = pairEvents({ before, after }, getEventKey);
  const sameStart = pairEvents(
    identical,
    (event) => `${getDateRuleKey(event)} ${event.startTime} ${event.name}`,
  );
  const sameName = pairEvents(sameStart, (event) => event.name);
  const renamed = pairEvents(
    sameName,
    (event) => `${getDateRuleKey(event)} ${event.startTime} ${event.output}`,
  );
  return {
    added: renamed.after,
    changed: [...sameStart.pairs, ...sameName.pairs, ...renamed.pairs],
    removed: renamed.before,
    unchangedCount: identical.pairs.length,
  };
}

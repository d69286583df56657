import { activityEventTypeSchema } from '../records/activityEvent';
import { formatActivitySentence } from './describeActivityEvent';

const formatEvent = (type, detail = null) =>
    formatActivitySentence({ type, detail, actorName: 'Maya', targetName: 'Loft' });

test.each([
    ['project_created', null, 'Maya created the project Loft'],
    ['project_renamed', 'Attic', 'Maya renamed Attic to Loft'],
    ['version_saved', '3', 'Maya saved version 3 of Loft'],
    ['opportunity_moved', 'won', 'Maya moved Loft to Won'],
    ['member_joined', 'viewer', 'Maya joined the workspace as viewer'],
    ['member_left', null, 'Maya left the workspace'],
])('describes %s', (type, detail, expectedSentence) => {
    expect(formatEvent(type, detail)).toBe(expectedSentence);
});

test.each(activityEventTypeSchema.options)('%s without a detail is a sentence of plain words', (type) => {
    expect(formatEvent(type)).toMatch(/^Maya( (?!null|undefined)[A-Za-z]+)+$/);
});

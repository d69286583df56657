import { nameSchema } from '../records/fields';
import { versionNoteSchema } from '../records/version';
import { clientFormSchema } from './clientForm';

describe.each([
    ['a name', nameSchema, 120],
    ["a version's note", versionNoteSchema, 500],
    ["a client's contact", clientFormSchema.shape.contact, 200],
    ["a client's notes", clientFormSchema.shape.notes, 5000],
])('%s', (_description, schema, maxLength) => {
    test(`can have ${maxLength} characters`, () => {
        expect(schema.parse('é'.repeat(maxLength))).toHaveLength(maxLength);
    });

    test('is refused past that with a message that names the limit', () => {
        const { error } = schema.safeParse('é'.repeat(maxLength + 1));

        expect(error.issues).toMatchObject([{ message: `Use ${maxLength} characters or fewer.` }]);
    });
});

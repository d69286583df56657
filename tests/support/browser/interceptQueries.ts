/** Far above any target id that the Firestore SDK assigns. */
const UNKNOWN_TARGET_ID_OFFSET = 1_000_000;

const moveToCollection = ({ documents, query, ...target }, collectionId) =>
    documents
        ? { ...target, documents: { documents: [documents.documents[0].replace(/[^/]+(?=\/[^/]+$)/, collectionId)] } }
        : { ...target, query: { ...query, structuredQuery: { ...query.structuredQuery, from: [{ collectionId }] } } };

/** The server answers under an id that the SDK ignores, so the query stays unanswered while the connection is up. */
export const holdTarget = (target) => ({ ...target, targetId: target.targetId + UNKNOWN_TARGET_ID_OFFSET });

/** No rule allows reading this collection. */
export const refuseTarget = (target) => moveToCollection(target, 'collectionWithoutRules');

/** Adds a filter that no document matches to a list query. */
export const emptyTarget = (target) => {
    const where = { unaryFilter: { op: 'IS_NAN', field: { fieldPath: 'absentField' } } };
    return { ...target, query: { ...target.query, structuredQuery: { ...target.query.structuredQuery, where } } };
};

/** "projects/loft" for a document, "projects" for a list. */
export const getTargetPath = ({ documents, query }) =>
    documents?.documents[0].split('/documents/')[1] ?? query.structuredQuery.from[0].collectionId;

/** Passes each Firestore query that `page` starts (a `Target` of the Listen API) through `rewriteTarget`. */
export const interceptQueries = (page, rewriteTarget) =>
    page.route('**/Listen/channel*', (route) => {
        const form = new URLSearchParams(route.request().postData() ?? '');
        if (form.size === 0) return route.continue();

        for (const [fieldName, value] of [...form]) {
            const message = fieldName.endsWith('__data__') ? JSON.parse(value) : {};
            if (!message.addTarget) continue;
            form.set(fieldName, JSON.stringify({ ...message, addTarget: rewriteTarget(message.addTarget) }));
        }
        return route.continue({ postData: form.toString() });
    });
